"""Production web server. gunicorn reads this file from its working directory."""

import os

from config.env import env
from config.logs import LOGGING

wsgi_app = "config.wsgi"
bind = env.str("WEB_BIND", default="127.0.0.1:8000")
workers = env.int("WEB_CONCURRENCY", default=os.cpu_count())

# Threads keep a worker responsive while a request waits for a store or the language model.
worker_class = "config.gunicorn_worker.JSONErrorWorker"
threads = env.int("WEB_THREADS", default=4)

# Workers share the tutor's lexicons, and invalid settings stop the server before it listens.
preload_app = True
# Longer than a load balancer's usual 60-second idle timeout, so that the balancer closes first.
keepalive = 75
control_socket_disable = True
logconfig_dict = LOGGING
