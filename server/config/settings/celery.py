from celery.schedules import crontab

from config.env import env

CELERY_BROKER_URL = env.str("CELERY_BROKER_URL", default="")
CELERY_TASK_ALWAYS_EAGER = not CELERY_BROKER_URL
CELERY_TASK_EAGER_PROPAGATES = True
CELERY_TASK_IGNORE_RESULT = True
# Keeps the redacting formatter of LOGGING.
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

# Publishing fails fast, because POST /purchases publishes. Workers reconnect without limit.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "max_retries": 0,
    "socket_connect_timeout": 1,
    "socket_timeout": 2,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None

CELERY_BEAT_SCHEDULE = {
    "enqueue-due-rechecks": {
        "task": "subscriptions.tasks.enqueue_due_rechecks",
        "schedule": crontab(minute="*/5"),
    },
    "schedule-voided-purchase-rechecks": {
        "task": "subscriptions.tasks.schedule_voided_purchase_rechecks",
        "schedule": crontab(minute=17),
    },
    "delete-unused-installs": {
        "task": "subscriptions.tasks.delete_unused_installs",
        "schedule": crontab(hour=19, minute=0),
    },
    "delete-old-counters": {
        "task": "tutor.tasks.delete_old_counters",
        "schedule": crontab(hour=19, minute=30),
    },
}
