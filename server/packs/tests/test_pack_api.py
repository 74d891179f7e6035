import gzip

import pytest
from rest_framework.test import APIClient

from packs.tests.support import replace_first_question

PACK_PATH = "/packs/presentSimple"


@pytest.fixture
def two_versions(publish_pack, content_directory):
    publish_pack()
    replace_first_question(content_directory)
    publish_pack()


def test_catalog_lists_the_newest_version(two_versions, api_client):
    size_bytes = api_client.get(PACK_PATH).json()["sizeBytes"]
    assert api_client.get("/packs").json() == {
        "packs": [{"tenseId": "presentSimple", "version": 2, "sizeBytes": size_bytes}]
    }


def test_unversioned_request_gets_the_newest_and_must_revalidate(two_versions, api_client):
    response = api_client.get(PACK_PATH)
    assert (response.json()["version"], response["Cache-Control"]) == (2, "no-cache")


def test_old_version_and_its_audio_stay_downloadable(two_versions, api_client):
    pack = api_client.get(PACK_PATH, {"version": 1}).json()
    assert pack["version"] == 1
    assert api_client.get(pack["questions"][0]["audioUrl"]).status_code == 200


def test_update_changes_only_the_edited_audio(two_versions, api_client):
    old, new = (api_client.get(PACK_PATH, {"version": n}).json()["audioFiles"] for n in (1, 2))
    assert len([file for file in new if file not in old]) == 1


def test_versioned_pack_is_immutable(publish_pack, api_client):
    publish_pack()
    assert "immutable" in api_client.get(PACK_PATH, {"version": 1})["Cache-Control"]


def test_versioned_pack_needs_no_second_query(publish_pack, api_client, django_assert_num_queries):
    publish_pack()
    api_client.get(PACK_PATH, {"version": 1})
    with django_assert_num_queries(0):
        assert api_client.get(PACK_PATH, {"version": 1}).status_code == 200


def test_version_is_found_once_it_is_imported(publish_pack, api_client):
    assert api_client.get(PACK_PATH, {"version": 1}).status_code == 404
    publish_pack()
    assert api_client.get(PACK_PATH, {"version": 1}).status_code == 200


def test_matching_etag_gives_304(publish_pack, api_client):
    publish_pack()
    etag = api_client.get(PACK_PATH)["ETag"]
    assert api_client.get(PACK_PATH, headers={"If-None-Match": etag}).status_code == 304


def test_compresses_when_gzip_is_accepted(publish_pack, api_client):
    publish_pack()
    response = api_client.get(PACK_PATH, headers={"Accept-Encoding": "br, gzip;q=0.8"})
    assert (response["Content-Encoding"], response["Vary"]) == ("gzip", "Accept-Encoding")
    assert gzip.decompress(response.content) == api_client.get(PACK_PATH).content


def test_does_not_compress_when_gzip_is_refused(publish_pack, api_client):
    publish_pack()
    response = api_client.get(PACK_PATH, headers={"Accept-Encoding": "gzip;q=0, identity"})
    assert "Content-Encoding" not in response


@pytest.mark.django_db
@pytest.mark.parametrize("path", ["/packs/unknown", "/packs/%00", "/packs/pastSimple"])
def test_unknown_pack_gives_404(api_client, path):
    response = api_client.get(path)
    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.parametrize("version", ["0", "-1", "1.5", "x", "9" * 30])
def test_malformed_version_gives_400(api_client, version):
    response = api_client.get(PACK_PATH, {"version": version})
    assert response.status_code == 400
    assert response.json()["detail"].startswith("version:")


@pytest.mark.parametrize("path", ["/packs", PACK_PATH])
def test_requires_an_install_id(path):
    assert APIClient().get(path).status_code == 401
