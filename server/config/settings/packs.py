from typing import Any

from config.env import BASE_DIR, env
from config.settings.base import SPECTACULAR_SETTINGS

SPECTACULAR_SETTINGS["ENUM_NAME_OVERRIDES"] = {
    "TenseIdEnum": "packs.serializers.TENSE_IDS",
    "QuestionTypeEnum": "packs.serializers.QUESTION_TYPES",
}

CONTENT_DIRECTORY = BASE_DIR / "content"
SPEECH_SYNTHESIZER = "packs.speech.festival.FestivalSynthesizer"

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
MEDIA_URL = "/"
IMMUTABLE_CACHE_CONTROL = "public, max-age=31536000, immutable"

STORAGES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
}

# boto3 reads AWS_ACCESS_KEY_ID and AWS_SECRET_ACCESS_KEY from the environment itself.
if bucket_name := env.str("AUDIO_BUCKET_NAME", default=""):
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": bucket_name,
            "endpoint_url": env.str("AUDIO_ENDPOINT_URL", default=None),
            "region_name": env.str("AUDIO_REGION_NAME", default=None),
            "custom_domain": env.str("AUDIO_CUSTOM_DOMAIN", default=None),
            # Packs are immutable, so the URLs in them must not expire.
            "querystring_auth": False,
            "object_parameters": {"CacheControl": IMMUTABLE_CACHE_CONTROL},
        },
    }
