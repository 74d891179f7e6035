import pytest

from config.apps import check_audio_url_scheme


@pytest.mark.parametrize(
    ("options", "expected_ids"),
    [
        ({}, []),
        ({"endpoint_url": "https://127.0.0.1"}, []),
        ({"endpoint_url": "http://127.0.0.1", "custom_domain": "localhost"}, []),
        ({"endpoint_url": "http://127.0.0.1", "custom_domain": None}, ["config.E001"]),
    ],
)
def test_only_plain_http_audio_urls_fail_the_deployment_check(settings, options, expected_ids):
    settings.STORAGES = {"default": {"OPTIONS": options}}

    assert [message.id for message in check_audio_url_scheme()] == expected_ids
