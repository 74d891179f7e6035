from django.http import HttpRequest, HttpResponsePermanentRedirect
from django.middleware.common import CommonMiddleware


class HealthExemptCommonMiddleware(CommonMiddleware):
    """Skips the ALLOWED_HOSTS check for /health, which load balancers request by IP address."""

    def process_request(self, request: HttpRequest) -> HttpResponsePermanentRedirect | None:
        if request.path_info == "/health":
            return None
        return super().process_request(request)
