import uuid

import pytest
from hypothesis import settings as hypothesis_settings
from rest_framework.test import APIClient

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture
def install_id():
    return uuid.uuid4()


@pytest.fixture
def api_client(install_id):
    return APIClient(headers={"X-Install-Id": str(install_id)})
