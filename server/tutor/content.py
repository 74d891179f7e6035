"""Reads the YAML files in content/tutor."""

from functools import cache
from typing import Any

import yaml
from pydantic import BaseModel, ConfigDict, TypeAdapter
from pydantic.alias_generators import to_camel

from config.env import BASE_DIR
from tutor.reply import Language

CONTENT_DIRECTORY = BASE_DIR / "content" / "tutor"


class ContentModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid", frozen=True)


class BilingualText(ContentModel):
    en: str
    zh: str

    def get_text(self, language: Language) -> str:
        return self.en if language is Language.ENGLISH else self.zh


def read_content_files(pattern: str) -> list[Any]:
    paths = sorted(CONTENT_DIRECTORY.glob(pattern))
    return [yaml.load(path.read_text("utf-8"), yaml.CSafeLoader) for path in paths]


@cache
def load_messages() -> dict[str, BilingualText]:
    adapter = TypeAdapter(dict[str, BilingualText])
    return {
        key: message
        for messages in read_content_files("messages/*.yaml")
        for key, message in adapter.validate_python(messages).items()
    }


def format_message(language: Language, key: str, /, **values: object) -> str:
    return load_messages()[key].get_text(language).format(**values)
