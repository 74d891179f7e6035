"""Error bodies shared with gunicorn's worker class, which is imported before Django is set up."""

BAD_REQUEST_BODY = {"code": "bad_request", "detail": "The request is malformed."}
SERVER_ERROR_BODY = {"code": "server_error", "detail": "The request failed."}
