import uuid

import httpx
from django.db import connection

from dev.processes import PROXY_HEADERS, build_database_url, build_production_environment

QUESTION_BODY = {"question": "Since or for?", "lang": "en"}


def build_test_environment(**variables):
    """Production settings with the test database."""
    database_url = build_database_url(connection.settings_dict["NAME"])
    return build_production_environment(**{"DATABASE_URL": database_url, **variables})


def create_client(server, install_id=None):
    headers = {**PROXY_HEADERS, "X-Install-Id": str(install_id or uuid.uuid4())}
    return httpx.Client(base_url=server.url, headers=headers, timeout=30, trust_env=False)


def get_error(response):
    """Return the status and `code` of a response that has the API's error shape."""
    body = response.json()
    assert body.keys() == {"code", "detail"}
    return response.status_code, body["code"]
