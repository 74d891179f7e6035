from tutor.reply import Language, Reply, ReplyKind


def list_source_ids() -> frozenset[str]:
    return frozenset({"message:unknown"})


def answer_question(text: str, language: Language) -> Reply:
    is_english = language is Language.ENGLISH
    answer = "I don't know that one yet." if is_english else "這個我還未學會。"
    return Reply(answer, "message:unknown", ReplyKind.UNKNOWN)
