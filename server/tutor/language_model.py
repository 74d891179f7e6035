"""The optional self-hosted language model, called with the chat-completions protocol."""

import logging
import re
import time
from functools import cache

import httpx
from django.conf import settings
from opencc import OpenCC
from pydantic import BaseModel, Field, ValidationError

from tutor.content import format_message
from tutor.filters import remove_links
from tutor.notes import Note, build_note_reply
from tutor.quota import MODEL_CALL_KEY, get_quota_date, increment_counter
from tutor.reply import Language
from tutor.safety import Scope, find_safety_rule
from tutor.text import has_chinese, normalize_text

logger = logging.getLogger(__name__)

MAX_COMPLETION_TOKENS = 400
MAX_RESPONSE_BYTES = 64 * 1024
REFUSAL_TOKEN = "UNSURE"
_REASONING_OR_TAG = re.compile(r"<think>.*?(?:</think>|\Z)|</?[a-z][^>]*>|^#+ |`", re.DOTALL | re.M)


class Message(BaseModel):
    content: str


class Choice(BaseModel):
    message: Message


class Completion(BaseModel):
    choices: list[Choice] = Field(min_length=1)


@cache
def load_traditional_converter() -> OpenCC:
    return OpenCC("s2tw")


def ask_language_model(question: str, language: Language, notes: list[Note]) -> str | None:
    """Return the model's filtered answer, or None if it is disabled, unavailable or unusable."""
    if not settings.TUTOR_MODEL_URL or not reserve_model_call():
        return None
    note_texts = "\n\n".join(build_note_reply(note, language).answer for note in notes)
    prompt = format_message(language, "modelPrompt", refusal=REFUSAL_TOKEN, notes=note_texts)
    try:
        content = request_completion(prompt, question)
    except (httpx.HTTPError, ValidationError) as error:
        # The error's message can quote the response, and the response can quote the question.
        logger.warning("The language model call failed with %s.", type(error).__name__)
        return None
    return filter_completion(content, language)


def reserve_model_call() -> bool:
    limit = settings.TUTOR_MODEL_DAILY_CALL_LIMIT
    count = increment_counter(key=MODEL_CALL_KEY, quota_date=get_quota_date(), limit=limit)
    return count is not None


def request_completion(system_prompt: str, question: str) -> str:
    body = {
        "model": settings.TUTOR_MODEL_NAME,
        "messages": [
            {"role": "system", "content": system_prompt},
            {"role": "user", "content": question},
        ],
        "max_tokens": MAX_COMPLETION_TOKENS,
        "temperature": 0,
    }
    api_key, timeout = settings.TUTOR_MODEL_API_KEY, settings.TUTOR_MODEL_TIMEOUT_SECONDS
    headers = {"Authorization": f"Bearer {api_key}"} if api_key else {}
    # httpx applies `timeout` to each read, so a slow stream of chunks needs its own deadline.
    deadline = time.monotonic() + timeout
    content = b""
    with httpx.stream(
        "POST",
        settings.TUTOR_MODEL_URL,
        json=body,
        headers=headers,
        timeout=timeout,
        trust_env=False,
    ) as response:
        for chunk in response.raise_for_status().iter_bytes():
            content += chunk
            if time.monotonic() > deadline or len(content) > MAX_RESPONSE_BYTES:
                raise httpx.ReadError("The response exceeded the timeout or MAX_RESPONSE_BYTES.")
    return Completion.model_validate_json(content).choices[0].message.content


def filter_completion(content: str, language: Language) -> str | None:
    answer = remove_links(_REASONING_OR_TAG.sub("", content)).strip()
    is_in_language = has_chinese(answer) == (language is Language.CHINESE)
    if not answer or REFUSAL_TOKEN in answer or not is_in_language:
        return None
    if find_safety_rule(normalize_text(answer), Scope.ALWAYS):
        return None
    return str(load_traditional_converter().convert(answer))
