from typing import Any

from django.conf import settings

from grammar.tenses import Tense
from packs.management.base import ContentCommand
from packs.services import import_packs


class Command(ContentCommand):
    help = "Validate the lessons and publish a new version of each pack that changed."

    def handle_tenses(self, tenses: list[Tense], **options: Any) -> None:
        new_versions = import_packs(content_directory=settings.CONTENT_DIRECTORY, tenses=tenses)
        for pack_version in new_versions:
            self.stdout.write(f"Imported {pack_version}")
        self.stdout.write(f"{len(tenses) - len(new_versions)} pack(s) unchanged")
