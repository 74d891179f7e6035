"""Messages name fields and status codes only. They never contain a receipt or a token."""

from rest_framework import status
from rest_framework.exceptions import APIException


class InvalidReceiptError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_receipt"


class StoreUnavailableError(APIException):
    """The store gave no usable answer, which says nothing about the subscription."""

    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "store_unavailable"
