import json
from contextlib import suppress
from http import HTTPStatus
from socket import socket

from gunicorn.http.errors import LimitRequestHeaders, LimitRequestLine, ParseException
from gunicorn.workers.gthread import ThreadWorker

from config.error_bodies import BAD_REQUEST_BODY, SERVER_ERROR_BODY

OVERSIZED_HEAD_BODY = {"code": "request_too_large", "detail": "The URL or a header is too long."}


class JSONErrorWorker(ThreadWorker):
    """Answers a request that never reaches Django in the API's error shape.

    ThreadWorker answers in HTML, and logs the client's address and the invalid input.
    """

    def handle_error(self, req: object, client: socket, addr: object, exc: BaseException) -> None:
        if isinstance(exc, LimitRequestLine):
            send_error(client, HTTPStatus.REQUEST_URI_TOO_LONG, OVERSIZED_HEAD_BODY)
        elif isinstance(exc, LimitRequestHeaders):
            send_error(client, HTTPStatus.REQUEST_HEADER_FIELDS_TOO_LARGE, OVERSIZED_HEAD_BODY)
        elif isinstance(exc, ParseException):
            send_error(client, HTTPStatus.BAD_REQUEST, BAD_REQUEST_BODY)
        else:
            self.log.error("The request failed outside Django.", exc_info=exc)
            send_error(client, HTTPStatus.INTERNAL_SERVER_ERROR, SERVER_ERROR_BODY)


def send_error(client: socket, status: HTTPStatus, body: dict[str, str]) -> None:
    content = json.dumps(body)
    response = (
        f"HTTP/1.1 {status.value} {status.phrase}\r\n"
        "Connection: close\r\n"
        "Content-Type: application/json\r\n"
        f"Content-Length: {len(content)}\r\n\r\n{content}"
    )
    # The client may have disconnected.
    with suppress(OSError):
        client.sendall(response.encode())
