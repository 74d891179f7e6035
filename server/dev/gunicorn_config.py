"""The web server of `npm run dev`.

Django's runserver starts a thread per request, which exhausts PostgreSQL's connections under
concurrent requests.
"""

wsgi_app = "config.wsgi"
worker_class = "config.gunicorn_worker.JSONErrorWorker"
threads = 8
reload = True
control_socket_disable = True
