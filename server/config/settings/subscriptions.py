from config.env import env

# Not read from the environment, so that no variable can select another verifier.
RECEIPT_VERIFIER = "subscriptions.stores.clients.verify_receipt"

APP_BUNDLE_ID = "app.tensehop"
STORE_TIMEOUT_SECONDS = env.float("STORE_TIMEOUT_SECONDS", default=5)
INSTALL_RETENTION_DAYS = env.int("INSTALL_RETENTION_DAYS", default=730)

# SHA-256 of the DER encoding of "Apple Root CA - G3".
APPLE_ROOT_SHA256 = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
APPLE_APP_ID: int | None = env.int("APPLE_APP_ID", default=None)
APPLE_ISSUER_ID = env.str("APPLE_ISSUER_ID", default="")
APPLE_KEY_ID = env.str("APPLE_KEY_ID", default="")
APPLE_PRIVATE_KEY = env.str("APPLE_PRIVATE_KEY", default="", multiline=True)
APPLE_API_URL = env.str("APPLE_API_URL", default="https://api.storekit.apple.com")
APPLE_SANDBOX_API_URL = env.str(
    "APPLE_SANDBOX_API_URL", default="https://api.storekit-sandbox.apple.com"
)

GOOGLE_CLIENT_EMAIL = env.str("GOOGLE_CLIENT_EMAIL", default="")
GOOGLE_PRIVATE_KEY = env.str("GOOGLE_PRIVATE_KEY", default="", multiline=True)
GOOGLE_TOKEN_URL = env.str("GOOGLE_TOKEN_URL", default="https://oauth2.googleapis.com/token")
GOOGLE_API_URL = env.str("GOOGLE_API_URL", default="https://androidpublisher.googleapis.com")
