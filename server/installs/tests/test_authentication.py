import pytest
from rest_framework.response import Response
from rest_framework.views import APIView

from installs.authentication import get_install_id


class EchoView(APIView):
    def get(self, request):
        return Response(get_install_id(request))


def test_valid_header_identifies_the_install(rf, install_id):
    request = rf.get("/", headers={"X-Install-Id": str(install_id)})

    assert EchoView.as_view()(request).data == install_id


@pytest.mark.parametrize("headers", [{}, {"X-Install-Id": ""}, {"X-Install-Id": "not-a-uuid"}])
def test_missing_or_malformed_header_returns_401(rf, headers):
    assert EchoView.as_view()(rf.get("/", headers=headers)).status_code == 401
