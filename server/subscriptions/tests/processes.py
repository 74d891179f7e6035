"""Runs the server's code in other processes, with production settings and the test database."""

import json
import subprocess
import sys

from django.conf import settings

from config.env import BASE_DIR
from tests.support import build_test_environment

STORE_SETTING_NAMES = (
    "APPLE_API_URL",
    "APPLE_SANDBOX_API_URL",
    "APPLE_PRIVATE_KEY",
    "GOOGLE_API_URL",
    "GOOGLE_TOKEN_URL",
    "GOOGLE_CLIENT_EMAIL",
    "GOOGLE_PRIVATE_KEY",
)
POST_RECEIPT_SCRIPT = """
import json, sys, uuid
import django
from django.test import Client
django.setup()
body = {"store": sys.argv[1], "receipt": sys.argv[2]}
headers = {"X-Install-Id": str(uuid.uuid4())}
response = Client().post("/purchases", body, "application/json", secure=True, headers=headers)
print(json.dumps(response.json()))
"""


def build_environment(**variables):
    store_variables = {name: getattr(settings, name) for name in STORE_SETTING_NAMES}
    return build_test_environment(**store_variables, **variables)


def post_receipt_in_production(store, receipt, *, directory=BASE_DIR, **variables):
    """Return the JSON body of POST /purchases, served by the code in `directory`."""
    output = subprocess.check_output(
        [sys.executable, "-c", POST_RECEIPT_SCRIPT, store, receipt],
        cwd=directory,
        env=build_environment(DJANGO_SETTINGS_MODULE="config.settings", **variables),
        timeout=60,
    )
    return json.loads(output)
