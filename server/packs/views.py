import re

from django.conf import settings
from django.core.files.storage import default_storage
from django.http import HttpResponse, HttpResponseBase
from django.utils.cache import get_conditional_response
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, OpenApiResponse, extend_schema
from rest_framework.exceptions import NotFound, ValidationError
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from config.errors import ErrorSerializer
from packs.audio_storage import get_audio_name
from packs.models import PackVersion
from packs.selectors import get_newest_version_number, get_rendered_pack, list_newest_versions
from packs.serializers import TENSE_IDS, PackCatalogSerializer, PackSerializer

MAX_VERSION = 999_999_999
_VERSION = re.compile(r"[1-9][0-9]{0,8}")
_ACCEPTS_GZIP = re.compile(r"\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))", re.IGNORECASE)


class PackCatalogView(APIView):
    """The newest version of each pack."""

    @extend_schema(
        operation_id="listPacks",
        responses={200: PackCatalogSerializer, 401: ErrorSerializer, 503: ErrorSerializer},
    )
    def get(self, request: Request) -> Response:
        catalog = PackCatalogSerializer({"packs": list_newest_versions()})
        return Response(catalog.data, headers={"Cache-Control": "no-cache"})


class PackView(APIView):
    """One version of a pack, or the newest when `version` is omitted."""

    @extend_schema(
        operation_id="getPack",
        parameters=[
            OpenApiParameter("tenseId", str, OpenApiParameter.PATH, enum=TENSE_IDS),
            OpenApiParameter("version", {"type": "integer", "minimum": 1, "maximum": MAX_VERSION}),
        ],
        responses={
            200: PackSerializer,
            304: OpenApiResponse(description="If-None-Match matches the ETag."),
            **dict.fromkeys((400, 401, 404, 503), ErrorSerializer),
        },
    )
    def get(self, request: Request, **path_parameters: str) -> HttpResponseBase:
        tense_id, version = path_parameters["tenseId"], _parse_version(request)
        if tense_id not in TENSE_IDS:
            raise NotFound("tenseId is not one of the twelve tense ids.")
        try:
            pack = get_rendered_pack(
                tense_id=tense_id, version=version or get_newest_version_number(tense_id=tense_id)
            )
        except PackVersion.DoesNotExist as error:
            raise NotFound(f"{tense_id} has no such pack version.") from error
        headers = {
            "Content-Type": "application/json",
            "Cache-Control": settings.IMMUTABLE_CACHE_CONTROL if version else "no-cache",
            "ETag": pack.etag,
            "Vary": "Accept-Encoding",
        }
        if _ACCEPTS_GZIP.search(request.headers.get("Accept-Encoding", "")):
            response = HttpResponse(pack.gzip_body, headers=headers | {"Content-Encoding": "gzip"})
        else:
            response = HttpResponse(pack.body, headers=headers)
        return get_conditional_response(request, etag=pack.etag, response=response) or response


class AudioView(APIView):
    """An MP3 file, addressed by the SHA-256 of its bytes."""

    authentication_classes = ()

    def perform_content_negotiation(
        self, request: Request, force: bool = False
    ) -> tuple[BaseRenderer, str]:
        """Accept `Accept: audio/mpeg`, although errors are rendered as JSON."""
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(
        operation_id="getAudio",
        responses={(200, "audio/mpeg"): OpenApiTypes.BINARY, 404: ErrorSerializer},
    )
    def get(self, request: Request, sha256: str) -> HttpResponse:
        try:
            with default_storage.open(get_audio_name(sha256)) as file:
                audio = file.read()
        except FileNotFoundError as error:
            raise NotFound("No audio file has this hash.") from error
        # no-transform stops a proxy from compressing, which would drop Content-Length.
        cache_control = f"{settings.IMMUTABLE_CACHE_CONTROL}, no-transform"
        return HttpResponse(
            audio, content_type="audio/mpeg", headers={"Cache-Control": cache_control}
        )


def _parse_version(request: Request) -> int | None:
    """Parse `version` without a serializer, which is slow beside the rest of this request."""
    value = request.query_params.get("version")
    if not value:
        return None
    if not _VERSION.fullmatch(value):
        raise ValidationError({"version": f"Must be an integer from 1 to {MAX_VERSION}."})
    return int(value)
