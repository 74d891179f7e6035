import re
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import yaml

from grammar.results import MistakeKind


@dataclass(frozen=True)
class Feedback:
    kind: MistakeKind
    message_en: str
    message_zh: str


@cache
def load_templates() -> dict[str, dict[str, str]]:
    templates: dict[str, dict[str, str]] = yaml.safe_load(
        Path(__file__).with_name("messages.yaml").read_bytes()
    )
    return templates


def create_feedback(kind: MistakeKind, template_id: str, **values: str) -> Feedback:
    template = load_templates()[template_id]
    message_en = re.sub(
        r"[a-zA-Z]", lambda m: m[0].upper(), template["en"].format(**values), count=1
    )
    return Feedback(kind, message_en, template["zh"].format(**values))


def join_feedback(items: list[Feedback]) -> Feedback:
    """Join the messages of several faults under the first fault's kind."""
    return Feedback(
        items[0].kind,
        " ".join(item.message_en for item in items),
        "".join(item.message_zh for item in items),
    )
