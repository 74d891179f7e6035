import pytest
from django.core.management import call_command

from tutor.models import ReportCounter

pytestmark = pytest.mark.django_db


@pytest.fixture
def source_id(post_question):
    return post_question().json()["sourceId"]


def post_report(client, reason, source_id):
    return client.post("/tutor/reports", {"reason": reason, "sourceId": source_id}, format="json")


def test_reports_are_counted_by_source_and_reason(api_client, source_id):
    for reason in ("wrong", "wrong", "unsafe"):
        assert post_report(api_client, reason, source_id).status_code == 204

    counts = ReportCounter.objects.values_list("source_id", "reason", "count")
    assert set(counts) == {(source_id, "wrong", 2), (source_id, "unsafe", 1)}


def test_free_text_is_refused_as_source_id(api_client):
    assert post_report(api_client, "wrong", "note:my name is Mia").status_code == 400
    assert not ReportCounter.objects.exists()


def test_unknown_reason_is_refused(api_client, source_id):
    assert post_report(api_client, "boring", source_id).status_code == 400


def test_command_lists_the_reports(api_client, source_id, capsys):
    post_report(api_client, "confusing", source_id)

    call_command("list_tutor_reports")

    assert capsys.readouterr().out.startswith(f"1\tconfusing\t{source_id}\t")
