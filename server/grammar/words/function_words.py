"""Closed word classes."""

from grammar.tenses import Person
from grammar.words import split_phrases, split_words

PERSONAL_PRONOUNS = {
    "i": Person.FIRST_SINGULAR,
    "you": Person.YOU,
    "he": Person.HE,
    "she": Person.HE,
    "it": Person.HE,
    "we": Person.WE,
    "they": Person.THEY,
}
OBJECT_CASE = {"i": "me", "he": "him", "she": "her", "we": "us", "they": "them"}
SUBJECT_CASE = {accusative: nominative for nominative, accusative in OBJECT_CASE.items()}
INDEFINITE_PRONOUNS = split_words(
    """everyone everybody everything someone somebody something anyone anybody anything nobody
    nothing no-one"""
)
REFLEXIVE_PRONOUNS = split_words(
    "myself yourself himself herself itself ourselves yourselves themselves"
)
SINGULAR_PRONOUNS = INDEFINITE_PRONOUNS | split_words("this that each another much one")
PLURAL_PRONOUNS = split_words("these those both many several few others")
NUMBER_NEUTRAL_PRONOUNS = split_words(
    """mine yours his hers ours theirs all some any none most more less half either neither enough
    lots plenty"""
)

POSSESSIVE_DETERMINERS = split_words("my your his her its our their")
SINGULAR_DETERMINERS = split_words("a an this that each every another either neither")
PLURAL_QUANTIFIERS = split_words("these those many several few both")
DETERMINERS = (
    POSSESSIVE_DETERMINERS
    | SINGULAR_DETERMINERS
    | PLURAL_QUANTIFIERS
    | split_words("the some any no all most much more less fewer enough such half")
)
PREDETERMINERS = split_words("all both half such quite")
NUMBERS = split_words(
    """zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
    sixteen seventeen eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety
    hundred thousand million dozen"""
)
APPROXIMATORS = split_words("about nearly almost over only around just exactly")

PREPOSITIONS = split_words(
    """about above across after against along among around as at before behind below beside besides
    between beyond by despite down during except for from in inside into like near of off on onto
    opposite out outside over past per round since than through throughout till to toward towards
    under underneath until up upon via with within without"""
)
PARTICLES = split_words("up down out off on in over away back around round about along through by")
COORDINATORS = split_words("and but or so then")
TIME_SUBORDINATORS = split_words("when while before after until till once whenever as")
CONDITION_SUBORDINATORS = split_words("if unless")
CONCESSIVE_SUBORDINATORS = split_words("although though")
SUBORDINATORS = (
    TIME_SUBORDINATORS
    | CONDITION_SUBORDINATORS
    | CONCESSIVE_SUBORDINATORS
    | split_words("because since whereas than where wherever")
)
# Each phrase maps to the one-word subordinator that it behaves like.
COMPOUND_SUBORDINATORS = {
    ("as", "soon", "as"): "once",
    ("by", "the", "time"): "by the time",
    ("every", "time"): "whenever",
    ("even", "though"): "though",
    ("even", "if"): "if",
    ("so", "that"): "because",
}
WH_WORDS = split_words("what who whom whose which where when why how")
RELATIVE_PRONOUNS = split_words("who which that")

FREQUENCY_ADVERBS = split_words("always usually often sometimes never seldom rarely normally")
NEGATIVE_WORDS = split_words("never nobody nothing none no hardly seldom rarely nowhere")
# Adverbs that can stand before the main verb, besides those in -ly.
MEDIAL_ADVERBS = FREQUENCY_ADVERBS | split_words(
    "already just ever still also even all both now then soon once almost first therefore sure"
    " nevertheless likely kinda"
)
ADVERBS_BEFORE_NEGATION = split_words("still probably certainly definitely sometimes also")
DEGREE_ADVERBS = split_words(
    "very so too quite really rather pretty much more most less far extremely as"
)
PLAIN_ADVERBS = split_words(
    """again ago ahead alone already also always anymore anyway anywhere away back earlier early
    either else enough even ever everywhere far fast first forever forward hard here high home
    however indoors inside instead just late later long loud maybe more most much near nearby never
    next now nowhere o'clock often once online outdoors outside overseas abroad perhaps please
    right since sometimes somewhere soon still straight then there today together tomorrow tonight
    too twice upstairs downstairs well yesterday yet before best better faster harder longer louder
    higher last late past behind below above almost quite afterwards someday outside less"""
)
ADVERBIAL_PHRASES = split_phrases(
    """a lot; a little; a bit; at all; at last; at least; at first; at once; of course; so far;
    as well; next door; no longer; any more; in fact; by the way; the most; the best;
    all over; as usual; for sure; for free; on time; in time; as soon as possible; all the way;
    all the time; this way; that way; kind of; sort of; how come; a little bit; now and then;
    every now and then; once more; by far; for example; after all"""
)
# Phrases that can stand between an auxiliary and the next verb.
MEDIAL_PHRASES = split_phrases(
    """yet; long; since; later; again; once again; well; perhaps; maybe; however;
    indeed; thus; instead; somehow; further; more than; of course; in fact; no longer; no doubt;
    at least; at last; so far; kind of; sort of; each; , however ,; , of course ,; , in fact ,"""
)
INTERJECTIONS = split_words(
    """oh ah yes yeah yep no well okay ok hey hi hello wow ouch oops sorry please look listen shh
    sh hush hurry quick alright thanks um uh hmm hooray dear careful huh nope uhhuh gosh ha yay bye
    goodness oh-oh uh-oh"""
)
# Adjectives in -ing: "is boring" is not a continuous tense.
PARTICIPIAL_ADJECTIVES = split_words(
    """amazing amusing annoying boring charming confusing disappointing disgusting embarrassing
    exciting fascinating frightening interesting missing outstanding relaxing shocking surprising
    terrifying tiring willing challenging encouraging promising refreshing satisfying"""
)
# Adjectives in -ed that describe a state.
STATE_PARTICIPLES = split_words(
    """tired bored excited interested scared frightened worried surprised pleased married closed
    broken lost gone done finished crowded used supposed born hurt stuck dressed founded wounded
    grounded"""
)
UNAPOSTROPHIZED_CONTRACTIONS = split_words(
    """dont doesnt didnt isnt arent wasnt werent hasnt havent hadnt wont cant couldnt shouldnt
    wouldnt mustnt im ive youre youve theyre theyve weve hes shes thats whats theres youll theyll"""
)
# Adjectives that can head a noun phrase: "the same", "a little".
NOMINAL_ADJECTIVES = split_words("same other second third next little own favourite favorite")
MEASURE_ADJECTIVES = split_words("old tall long high wide deep late early away older younger")
PLACE_AND_TIME_ADVERBS = split_words(
    "here there now then long later outside inside abroad upstairs downstairs ever usual before"
)
GET_PASSIVE_FORMS = split_words("get gets got gotten getting feel feels felt look looks looked")
NOUN_POSTMODIFIERS = split_phrases(
    """next door; over there; here; there; above; below; outside; upstairs; downstairs; today;
    yesterday; last night; these days; , however ,; , too ,"""
)
# Each word maps to its counterpart in negatives and questions.
NON_ASSERTIVE_WORDS = {
    "some": "any",
    "something": "anything",
    "someone": "anyone",
    "somebody": "anybody",
    "somewhere": "anywhere",
    "too": "either",
}
# A clause after one of these uses a present tense for the future.
FUTURE_BARRING_CONNECTORS = (
    (TIME_SUBORDINATORS - {"as"}) | CONDITION_SUBORDINATORS | {"by the time"}
)
EMOTION_PARTICIPLES = split_words(
    "bored excited interested scared frightened surprised tired worried"
)
# Words that license "than" without ending in -er.
COMPARATIVES = split_words("more less worse different else")
PERFECT_ADVERBS = split_words("already just never ever yet")
UNGRADED_IN_EST = split_words("honest dishonest modest earnest west northwest southwest")
# Modifiers that usually take "the" or a possessive, and only sometimes "a".
IDENTIFYING_MODIFIERS = split_words(
    """first second third fourth fifth last next only other most least best favourite favorite main
    head top right wrong whole own"""
)
REFLEXIVES_BY_SUBJECT = {
    "i": "myself",
    "you": "yourself",
    "he": "himself",
    "she": "herself",
    "we": "ourselves",
    "they": "themselves",
}
# Adjectives that describe a task rather than the person who does it.
TASK_ADJECTIVES = split_words("difficult easy hard convenient inconvenient possible impossible fun")
COLOUR_ADJECTIVES = split_words("red blue green yellow black white pink purple brown grey")
SIZE_AND_AGE_ADJECTIVES = split_words("big small little large long short tall new old beautiful")
# Adjectives whose adverb ends in -ly in a primary-school exercise.
MANNER_ADJECTIVES = split_words("quick slow bad quiet careful happy clear soft easy")
UNGRADED_IN_ER = split_words("clever eager bitter tender proper slender other")
