from config.env import env

TUTOR_DAILY_QUESTION_LIMIT = env.int("TUTOR_DAILY_QUESTION_LIMIT", default=20)
TUTOR_TIME_ZONE = env.str("TUTOR_TIME_ZONE", default="Asia/Hong_Kong")

# The full URL of a chat-completions endpoint. An empty value disables the language model.
TUTOR_MODEL_URL = env.str("TUTOR_MODEL_URL", default="")
TUTOR_MODEL_NAME = env.str("TUTOR_MODEL_NAME", default="default")
TUTOR_MODEL_API_KEY = env.str("TUTOR_MODEL_API_KEY", default="")
TUTOR_MODEL_TIMEOUT_SECONDS = env.float("TUTOR_MODEL_TIMEOUT_SECONDS", default=8)
TUTOR_MODEL_DAILY_CALL_LIMIT = env.int("TUTOR_MODEL_DAILY_CALL_LIMIT", default=5000)
