import socket
from datetime import timedelta

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from django.core.cache import cache

from subscriptions.tests.app_client import AppClient
from subscriptions.tests.mock_apple import MockAppStore, export_private_key
from subscriptions.tests.mock_google import CLIENT_EMAIL, MockGooglePlay


@pytest.fixture(scope="session")
def httpserver_listen_address():
    return "127.0.0.1", 0


@pytest.fixture(autouse=True)
def isolate_stores(settings, httpserver):
    """Point every store URL at the local server, whatever the environment holds."""
    settings.APPLE_API_URL = httpserver.url_for("/production")
    settings.APPLE_SANDBOX_API_URL = httpserver.url_for("/sandbox")
    settings.GOOGLE_TOKEN_URL = httpserver.url_for("/token")
    settings.GOOGLE_API_URL = httpserver.url_for("/").rstrip("/")
    settings.APPLE_PRIVATE_KEY = settings.GOOGLE_PRIVATE_KEY = ""
    settings.APPLE_APP_ID = None
    cache.clear()


@pytest.fixture
def clock(time_machine):
    time_machine.move_to("2027-03-01 00:00:00+00:00", tick=False)
    return time_machine


@pytest.fixture
def app(db, clock):
    return AppClient()


@pytest.fixture
def expired_app(app, clock):
    """An install whose trial ended at 2027-03-01, the current time."""
    clock.shift(-timedelta(days=10))
    app.get_entitlement()
    clock.shift(timedelta(days=10))
    return app


@pytest.fixture
def app_store(settings, httpserver, clock):
    store = MockAppStore(httpserver)
    settings.APPLE_ROOT_SHA256 = store.chain.get_root_sha256()
    settings.APPLE_PRIVATE_KEY = export_private_key(store.api_key)
    settings.APPLE_ISSUER_ID = "issuer-id"
    settings.APPLE_KEY_ID = "key-id"
    return store


@pytest.fixture(scope="session")
def service_account_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture
def google_play(settings, httpserver, service_account_key):
    settings.GOOGLE_CLIENT_EMAIL = CLIENT_EMAIL
    settings.GOOGLE_PRIVATE_KEY = export_private_key(service_account_key)
    return MockGooglePlay(httpserver, service_account_key.public_key())


@pytest.fixture
def unresponsive_port():
    """A loopback port that accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as server:
        yield server.getsockname()[1]


@pytest.fixture
def store_timeout(settings, unresponsive_port):
    settings.STORE_TIMEOUT_SECONDS = 0.1
    url = f"http://127.0.0.1:{unresponsive_port}"
    settings.APPLE_API_URL = settings.GOOGLE_API_URL = settings.GOOGLE_TOKEN_URL = url
