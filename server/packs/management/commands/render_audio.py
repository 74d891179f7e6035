from typing import Any

from django.conf import settings

from grammar.tenses import Tense
from packs.content.loading import load_pack_source
from packs.management.base import ContentCommand
from packs.speech.clips import ClipDirectory, create_synthesizer
from packs.speech.utterances import list_spoken_items


class Command(ContentCommand):
    help = "Render the audio of new and changed sentences, and remove audio that is not in use."

    def handle_tenses(self, tenses: list[Tense], **options: Any) -> None:
        sources = [load_pack_source(settings.CONTENT_DIRECTORY, tense) for tense in tenses]
        for source in sources:
            clips = ClipDirectory(settings.CONTENT_DIRECTORY, source.tense, create_synthesizer())
            result = clips.render([item.utterance for item in list_spoken_items(source)])
            self.stdout.write(
                f"{source.tense}: rendered {result.rendered_count}, removed {result.removed_count}"
            )
