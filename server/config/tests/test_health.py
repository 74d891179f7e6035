import pytest


@pytest.mark.parametrize("method", ["get", "head"])
def test_health_returns_204_without_install_id(client, method):
    assert getattr(client, method)("/health").status_code == 204
