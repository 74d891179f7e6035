from contextlib import ExitStack

import pytest

from dev.processes import run_web_server
from tests.support import build_test_environment, create_client


@pytest.fixture(scope="module")
def start_server(django_db_setup, tmp_path_factory):
    """Return a function that starts gunicorn with extra variables until the module ends."""
    with ExitStack() as stack:

        def start_gunicorn(**variables):
            log_path = tmp_path_factory.mktemp("server") / "server.log"
            environment = build_test_environment(**variables)
            return stack.enter_context(run_web_server(environment, log_path))

        yield start_gunicorn


@pytest.fixture(scope="module")
def server(start_server):
    return start_server()


@pytest.fixture
def http_client(server, transactional_db):
    with create_client(server) as client:
        yield client
