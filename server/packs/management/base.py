from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from grammar.tenses import Tense
from packs.content.problems import ContentError
from packs.speech.synthesizer import SynthesisError


class ContentCommand(BaseCommand):
    """A command that works on the given tenses, or on all twelve."""

    # System checks import every view, which these commands do not need.
    requires_system_checks = ()

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "tenses", nargs="*", type=Tense, metavar="tense_id", help="Default: every tense."
        )

    def handle(self, *args: Any, **options: Any) -> None:
        tenses = list(dict.fromkeys(options.pop("tenses") or Tense))
        try:
            self.handle_tenses(tenses, **options)
        except ContentError as error:
            raise CommandError(f"{len(error.problems)} content problem(s):\n{error}") from error
        except SynthesisError as error:
            raise CommandError(str(error)) from error

    def handle_tenses(self, tenses: list[Tense], **options: Any) -> None:
        raise NotImplementedError
