"""Development and test settings. Production never imports this package."""

import os

os.environ.setdefault("SECRET_KEY", "development-only")
os.environ.setdefault("ALLOWED_HOSTS", "*")

from config.settings import *  # noqa: E402, F403

SECURE_SSL_REDIRECT = False
ADDRESS_REQUESTS_PER_MINUTE = None
RECEIPT_VERIFIER = "dev.receipts.verify_receipt"

# Show exception messages, which production omits.
LOGGING["formatters"]["default"]["()"] = "logging.Formatter"  # noqa: F405
