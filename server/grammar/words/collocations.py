"""Word combinations that speakers of Chinese often translate word for word."""

from grammar.words import split_phrases, split_words

# A verb's base form or an adjective, and a preposition that it rarely takes.
MISMATCHED_PREPOSITIONS = split_phrases(
    """arrive to; reach to; listen at; depend of; marry with; married with; contact with;
    afraid from; scared from; good in; angry to; proud for; interested on; interested about;
    different with; by foot"""
)
# A verb and the singular of an object that it rarely takes.
MISMATCHED_OBJECTS = split_phrases(
    """eat medicine; see tv; see television; watch book; make homework; do mistake; say lie;
    say story; say english; say chinese; open computer; close computer; open music; ride mtr"""
)
# Things that are turned on and off, rather than opened and closed.
APPLIANCES = split_words(
    "light lamp torch tv television radio fan heater air-conditioner conditioner aircon air-con"
)
# Words that follow a verb of motion without "to".
BARE_DESTINATIONS = split_words(
    """home here there abroad upstairs downstairs outside shopping swimming hiking fishing camping
    skiing skating cycling jogging running"""
)
# Verbs after whose object "on" or "in" can be a particle: "put it on yesterday".
ON_OR_IN_PHRASAL_VERBS = split_words(
    "put turn switch try get hand take bring let send fill plug leave keep pass check move come"
)
