"""Words that time expressions are built from."""

from grammar.words import split_phrases, split_words

WEEKDAYS = split_words("monday tuesday wednesday thursday friday saturday sunday")
MONTHS = split_words(
    "january february march april may june july august september october november december"
)
DAY_PARTS = split_words("morning afternoon evening night")
TIME_UNITS = split_words("second minute hour day night week weekend month year term decade century")
TIME_NOUNS = (
    WEEKDAYS
    | MONTHS
    | DAY_PARTS
    | TIME_UNITS
    | split_words(
        """spring summer autumn winter fall christmas easter halloween holiday birthday lesson time
        semester season weekday while moment festival"""
    )
)
DEICTIC_DAYS = split_words("yesterday today tomorrow tonight")
# A year up to this one is in the past.
LATEST_PAST_YEAR = 2025
# Phrases that suggest a past time when they open a sentence.
PAST_OPENINGS = split_phrases("that day; that night; that morning; last time; in the past")
