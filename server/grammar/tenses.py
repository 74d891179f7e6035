"""The twelve tenses, the three sentence forms and the five agreement persons."""

from enum import StrEnum


class Time(StrEnum):
    PRESENT = "present"
    PAST = "past"
    FUTURE = "future"


class Tense(StrEnum):
    """Values are the API's tense ids. Iteration follows the syllabus order."""

    PRESENT_SIMPLE = "presentSimple"
    PRESENT_CONTINUOUS = "presentContinuous"
    PAST_SIMPLE = "pastSimple"
    FUTURE_SIMPLE = "futureSimple"
    PAST_CONTINUOUS = "pastContinuous"
    PRESENT_PERFECT = "presentPerfect"
    PRESENT_PERFECT_CONTINUOUS = "presentPerfectContinuous"
    PAST_PERFECT = "pastPerfect"
    FUTURE_CONTINUOUS = "futureContinuous"
    FUTURE_PERFECT = "futurePerfect"
    PAST_PERFECT_CONTINUOUS = "pastPerfectContinuous"
    FUTURE_PERFECT_CONTINUOUS = "futurePerfectContinuous"

    @property
    def time(self) -> Time:
        return Time[self.name.partition("_")[0]]

    @property
    def is_perfect(self) -> bool:
        return "PERFECT" in self.name

    @property
    def is_continuous(self) -> bool:
        return "CONTINUOUS" in self.name

    @property
    def name_en(self) -> str:
        return self.name.replace("_", " ").title()

    @property
    def name_zh(self) -> str:
        time = {Time.PRESENT: "現在", Time.PAST: "過去", Time.FUTURE: "將來"}[self.time]
        aspect = ("完成" if self.is_perfect else "") + ("進行" if self.is_continuous else "")
        return f"{time}{aspect}式" if aspect else f"簡單{time}式"


class Form(StrEnum):
    STATEMENT = "statement"
    NEGATIVE = "negative"
    QUESTION = "question"


class Person(StrEnum):
    """The pronoun that a subject agrees with. HE stands for every third-person singular."""

    FIRST_SINGULAR = "I"
    YOU = "you"
    HE = "he"
    WE = "we"
    THEY = "they"


SYLLABUS_ORDER = tuple(Tense)


def get_tense(time: Time, *, is_perfect: bool = False, is_continuous: bool = False) -> Tense:
    aspect = ("Perfect" if is_perfect else "") + ("Continuous" if is_continuous else "")
    return Tense(f"{time}{aspect or 'Simple'}")
