"""The fields of the Google Play Developer API's JSON objects that the server reads."""

from typing import Any

from pydantic import AwareDatetime

from subscriptions.stores.transport import StoreModel


class LineItem(StoreModel):
    product_id: str
    expiry_time: AwareDatetime | None = None


class SubscriptionPurchase(StoreModel):
    subscription_state: str
    line_items: list[LineItem]
    acknowledgement_state: str | None = None
    linked_purchase_token: str | None = None
    test_purchase: dict[str, Any] | None = None


class VoidedPurchase(StoreModel):
    purchase_token: str


class TokenPagination(StoreModel):
    next_page_token: str | None = None


class VoidedPurchasePage(StoreModel):
    voided_purchases: list[VoidedPurchase] = []
    token_pagination: TokenPagination = TokenPagination()


class ErrorItem(StoreModel):
    reason: str = ""


class ErrorBody(StoreModel):
    errors: list[ErrorItem] = []


class ErrorResponse(StoreModel):
    error: ErrorBody
