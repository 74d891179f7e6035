"""Word combinations that speakers of Chinese often translate word for word."""

from grammar.words import split_phrases, split_words

# A verb's base form or an adjective, and a preposition that it rarely takes.
MISMATCHED_PREPOSITIONS = split_phrases(
    """arrive to; reach to; listen at; depend of; marry with; married with; contact with;
    afraid from; scared from; good in; angry to; proud for; interested on; interested about;
    different with; by foot; interested at; interested with; afraid with; enter into; enter to;
    good on; bad in; full with; famous of; kind with; late to; laugh to;
    same with; similar with"""
)
# A verb and the singular of an object that it rarely takes.
MISMATCHED_OBJECTS = split_phrases(
    """eat medicine; see tv; see television; watch book; make homework; do mistake; say lie;
    say story; say english; say chinese; open computer; close computer; open music; ride mtr;
    see book; look book; look tv; drink medicine; do exam; play swimming; learn knowledge;
    wear cloth"""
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
# The first word is a base form when it can be a verb.
DOUBTFUL_SEQUENCES = split_phrases(
    """by a bus; by the bus; by a car; by the car; by a taxi; by the taxi; by a train; by the train;
    by the mtr; by a plane; by my foot; to the bed; return back; repeat again; my self; your self;
    him self; her self; of peoples; many peoples; long hairs; short hairs; black hairs;
    my hairs; her hairs; his hairs; brush my tooth; for two times; for three times; for many times;
    an other; friend of me; friend of him; friend of us; friend of them; in next week;
    in next month; in next year; on next week; elder than; in home; at the home; from at;
    knock the door; wash hands; brush teeth; think about to; on every"""
)
# A verb and an object that usually has no article after it.
ARTICLE_FREE_OBJECTS = split_phrases(
    """play football; play basketball; play tennis; play badminton; play volleyball; play chess;
    eat breakfast; eat lunch; eat dinner; have breakfast; have lunch; have dinner; study english;
    learn english; speak english; like english; speak chinese; learn chinese; study maths"""
)
UNIQUE_NOUNS = split_words("sun moon sky world")
# "Hong" stands for Hong Kong.
PLACE_NAMES = split_words(
    "hong taiwan taipei china japan korea england london tokyo canada australia kowloon macau"
)
SEASONS = split_words("spring summer autumn winter")
MANNER_VERBS = split_words("run walk speak talk sing dance write read drive eat swim play work")
