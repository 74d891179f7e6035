"""Runs the server with production settings on loopback, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import Any
from urllib.parse import quote, urlsplit

import httpx

from config.env import BASE_DIR

LOOPBACK_ADDRESS = "127.0.0.1"
# What a TLS-terminating proxy adds.
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}
INHERITED_VARIABLE_PREFIXES = ("HOME", "LANG", "PATH", "PG", "USER")


@dataclass(frozen=True)
class WebServer:
    url: str
    pid: int
    log_path: Path


def build_database_url(database_name: str) -> str:
    """Return DATABASE_URL with its database replaced by `database_name`."""
    url = urlsplit(os.environ["DATABASE_URL"])
    return f"{url.scheme}://{url.netloc}/{quote(database_name)}?{url.query}"


def build_production_environment(**variables: str) -> dict[str, str]:
    """No store key, bucket, broker or model is inherited, so the process calls no other host."""
    return {
        **{
            name: value
            for name, value in os.environ.items()
            if name.startswith(INHERITED_VARIABLE_PREFIXES)
        },
        "SECRET_KEY": "loopback-only-0123456789-abcdefghijklmnopqrstuvwxyz",
        "ALLOWED_HOSTS": f"{LOOPBACK_ADDRESS},testserver",
        **variables,
    }


def wait_until(condition: Callable[[], object], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is false after {timeout_seconds} s")
        time.sleep(0.05)


@contextmanager
def run_process(arguments: Sequence[str], **options: Any) -> Iterator[subprocess.Popen[bytes]]:
    with subprocess.Popen(arguments, **options) as process:
        try:
            yield process
        finally:
            process.terminate()


@contextmanager
def run_web_server(environment: dict[str, str], log_path: Path) -> Iterator[WebServer]:
    """Start gunicorn with gunicorn.conf.py on a free port, and wait until it answers."""
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener, log_path.open("wb") as log_file:
        url = f"http://{LOOPBACK_ADDRESS}:{listener.getsockname()[1]}"
        with run_process(
            [sys.executable, "-m", "gunicorn"],
            cwd=BASE_DIR,
            env={"WEB_CONCURRENCY": "1", **environment, "WEB_BIND": f"fd://{listener.fileno()}"},
            pass_fds=[listener.fileno()],
            stdout=log_file,
            stderr=log_file,
        ) as process:
            # With only gunicorn holding the socket, the request fails at once if gunicorn exits.
            listener.close()
            try:
                httpx.get(f"{url}/health", timeout=60, trust_env=False).raise_for_status()
            except httpx.HTTPError as error:
                raise RuntimeError(f"gunicorn did not start:\n{log_path.read_text()}") from error
            yield WebServer(url, process.pid, log_path)
