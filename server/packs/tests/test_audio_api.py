import hashlib
import json
import runpy

import boto3
import httpx
import pytest
from moto.server import ThreadedMotoServer
from rest_framework.test import APIClient

from config.env import BASE_DIR

PUBLIC_READ_STATEMENT = {
    "Effect": "Allow",
    "Principal": "*",
    "Action": "s3:GetObject",
    "Resource": "arn:aws:s3:::tensehop/audio/*",
}
PUBLIC_READ_POLICY = json.dumps({"Version": "2012-10-17", "Statement": [PUBLIC_READ_STATEMENT]})


@pytest.fixture
def get_audio_file(publish_pack, api_client):
    def get_first_file():
        publish_pack()
        return api_client.get("/packs/presentSimple").json()["audioFiles"][0]

    return get_first_file


@pytest.fixture
def s3_endpoint_url(settings, monkeypatch):
    """Start a local S3-compatible server, and configure storage from the environment."""
    server = ThreadedMotoServer(ip_address="127.0.0.1", port=0, verbose=False)
    server.start()
    endpoint_url = f"http://127.0.0.1:{server.get_host_and_port()[1]}"
    for name, value in {
        "AWS_ACCESS_KEY_ID": "test",
        "AWS_SECRET_ACCESS_KEY": "test",
        "AWS_EC2_METADATA_DISABLED": "true",
        "AUDIO_BUCKET_NAME": "tensehop",
        "AUDIO_ENDPOINT_URL": endpoint_url,
        "AUDIO_REGION_NAME": "us-east-1",
    }.items():
        monkeypatch.setenv(name, value)
    client = boto3.Session().client("s3", endpoint_url=endpoint_url, region_name="us-east-1")
    client.create_bucket(Bucket="tensehop")
    client.put_bucket_policy(Bucket="tensehop", Policy=PUBLIC_READ_POLICY)
    settings.STORAGES = runpy.run_path(BASE_DIR / "config/settings/packs.py")["STORAGES"]
    yield endpoint_url
    server.stop()


def test_serves_the_listed_bytes_without_an_install_id(get_audio_file):
    file = get_audio_file()
    response = APIClient().get(file["url"], headers={"Accept": "audio/mpeg"})
    assert hashlib.sha256(response.content).hexdigest() == file["sha256"]


def test_is_uncompressed_and_immutable(get_audio_file):
    file = get_audio_file()
    response = APIClient().get(file["url"], headers={"Accept-Encoding": "gzip"})
    assert "Content-Encoding" not in response
    assert response["Content-Length"] == str(file["sizeBytes"])
    assert "immutable" in response["Cache-Control"]


@pytest.mark.parametrize("name", [f"{'0' * 64}.mp3", "manifest.json"])
def test_unknown_file_gives_404(name):
    response = APIClient().get(f"/audio/{name}")
    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_moves_to_object_storage(s3_endpoint_url, get_audio_file):
    file = get_audio_file()
    assert file["url"] == f"{s3_endpoint_url}/tensehop/audio/{file['sha256']}.mp3"
    response = httpx.get(file["url"], trust_env=False)
    assert hashlib.sha256(response.content).hexdigest() == file["sha256"]
    assert response.headers["Content-Type"] == "audio/mpeg"
    assert "immutable" in response.headers["Cache-Control"]


def test_relative_url_of_an_older_version_is_served_from_the_bucket(
    s3_endpoint_url, get_audio_file
):
    sha256 = get_audio_file()["sha256"]
    response = APIClient().get(f"/audio/{sha256}.mp3")
    assert hashlib.sha256(response.content).hexdigest() == sha256
