from typing import Any

from django.conf import settings
from django.core.management.base import CommandParser

from grammar.tenses import Tense
from packs.management.base import ContentCommand
from packs.pipeline import build_valid_packs, enforce_size_limits, load_valid_sources


class Command(ContentCommand):
    help = "Check the lessons, and name the file, item and cause of each problem."

    def add_arguments(self, parser: CommandParser) -> None:
        super().add_arguments(parser)
        parser.add_argument(
            "--skip-audio",
            action="store_true",
            help="Check only the YAML files, without audio, illustrations and pack size.",
        )

    def handle_tenses(self, tenses: list[Tense], **options: Any) -> None:
        if options["skip_audio"]:
            for source in load_valid_sources(settings.CONTENT_DIRECTORY, tenses):
                self.stdout.write(f"{source.tense}: valid")
        else:
            packs = build_valid_packs(settings.CONTENT_DIRECTORY, tenses)
            enforce_size_limits(packs)
            for pack in packs:
                self.stdout.write(f"{pack.tense}: valid, {pack.size_bytes} bytes")
