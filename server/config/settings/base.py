from django.core.exceptions import ImproperlyConfigured

from config import logs
from config.env import env

for _name in ("SECRET_KEY", "ALLOWED_HOSTS", "DATABASE_URL"):
    if not env.str(_name):
        raise ImproperlyConfigured(f"{_name} must not be empty.")

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")

DEBUG = False
LOGGING = logs.LOGGING

INSTALLED_APPS = [
    "rest_framework",
    "drf_spectacular",
    "config",
    "installs",
    "packs",
    "subscriptions",
    "tutor",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "config.middleware.HealthExemptCommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
WSGI_APPLICATION = "config.wsgi.application"
APPEND_SLASH = False

_database = env.db("DATABASE_URL")
DATABASES = {
    "default": {
        **_database,
        "OPTIONS": {
            "connect_timeout": 3,
            # Detect an unreachable host on an open connection within about 10 seconds.
            "keepalives_idle": 5,
            "keepalives_interval": 2,
            "tcp_user_timeout": 10_000,
            **_database.get("OPTIONS", {}),
        },
        "CONN_MAX_AGE": env.int("DATABASE_CONN_MAX_AGE", default=600),
        "CONN_HEALTH_CHECKS": True,
    }
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Per process: the address throttle's counters and Google's access token.
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
        "OPTIONS": {"MAX_ENTRIES": 10_000},
    }
}

USE_I18N = False
USE_TZ = True
TIME_ZONE = "UTC"

SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

DATA_UPLOAD_MAX_MEMORY_SIZE = 64 * 1024

# Per client address and per worker process. None disables the limit.
ADDRESS_REQUESTS_PER_MINUTE: int | None = env.int("ADDRESS_REQUESTS_PER_MINUTE", default=300)

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["installs.authentication.InstallIdAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": [],
    "DEFAULT_PARSER_CLASSES": ["config.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "config.errors.handle_api_exception",
    "NUM_PROXIES": env.int("PROXY_COUNT", default=1),
    "UNAUTHENTICATED_USER": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "TenseHop API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
}
