"""Verb classes by the complements that they take."""

from grammar.words import split_words

LINKING_VERBS = split_words(
    """be become get feel look seem sound smell taste stay keep grow turn go appear remain fall come
    stand sit lie prove"""
)
# Verbs that never form a passive.
INTRANSITIVE_VERBS = split_words(
    """go come arrive happen occur die fall rise sleep listen live look wait laugh smile cry sit
    appear disappear stay rain snow belong exist seem become agree talk chat bark sneeze cough swim
    lie travel reply complain"""
)
# Intransitive verbs that form a passive with their preposition: "was looked after".
PREPOSITIONAL_VERBS = split_words("look laugh listen talk wait agree sleep live smile reply sit")
# Intransitive verbs that still take some noun phrases: "swim ten laps", "become a doctor".
OCCASIONALLY_TRANSITIVE_VERBS = split_words("become seem swim travel sit")
TRANSITIVE_VERBS = split_words(
    """like love hate want need enjoy buy make take bring give put get have find wear carry use
    send tell say borrow lend keep own prefer catch invite fix repair discuss steal throw hold"""
)
DITRANSITIVE_VERBS = split_words(
    """give send tell show teach buy bring make get lend pass ask offer pay write read sing cook
    bake call name owe cost take wish promise hand throw leave find feed save draw build sell award
    allow serve elect consider paint knit issue grant deny charge assign fine post email"""
)
# Verbs that usually have two objects.
TRANSFER_VERBS = split_words("give send lend show tell")
# Verbs that take an object and an adjective: "keep the room clean".
RESULTATIVE_VERBS = split_words(
    "make keep find get paint leave colour color turn like want drive set call consider hold"
)
# Verbs that take a clause without "that".
REPORTING_VERBS = split_words(
    """think know say tell hope believe guess hear see feel wish realise realize remember forget
    promise notice find mean suppose expect imagine bet agree decide learn understand explain ask
    wonder show discover dream check answer shout reply admit doubt care mind teach"""
)
REPORTING_ADJECTIVES = split_words("sure glad happy sorry afraid sad lucky certain surprised")
SUBJUNCTIVE_TRIGGERS = split_words(
    "suggest insist demand recommend request propose require important essential necessary"
)
TO_INFINITIVE_VERBS = split_words(
    """want need hope plan decide learn try like love hate prefer forget remember promise agree
    refuse wish begin start have use expect choose manage offer pretend seem afford"""
)
# Verbs that take an object and a to-infinitive: "ask him to go".
OBJECT_INFINITIVE_VERBS = split_words("want ask tell teach invite allow remind need")
INFINITIVE_ONLY_VERBS = split_words("want decide hope promise agree refuse wish")
GERUND_ONLY_VERBS = split_words(
    "enjoy finish mind avoid practise practice keep suggest imagine miss quit dislike"
)
GERUND_VERBS = GERUND_ONLY_VERBS | split_words(
    """like love hate prefer start begin stop try go come remember forget continue consider regret
    need sit stand lie be recommend"""
)
CAUSATIVE_VERBS = split_words("let make")
PERCEPTION_VERBS = split_words("see hear watch feel notice")
OBJECT_PARTICIPLE_VERBS = PERCEPTION_VERBS | split_words(
    "spend keep find catch leave have be stop remember take smell imagine waste"
)
# Verbs that are wrong in a continuous tense.
STATIVE_VERBS = split_words("know want need believe understand belong own prefer seem contain")
# Verbs that are usually simple, but have a continuous use.
MOSTLY_STATIVE_VERBS = STATIVE_VERBS | split_words(
    "like love hate agree remember forget mean hear cost be"
)
# Verbs whose Present Simple can describe the moment of speaking.
STATE_OR_ACTION_VERBS = MOSTLY_STATIVE_VERBS | split_words(
    "have see think feel look smell taste sound live hope hurt wish fit weigh miss enjoy say"
)
# Verbs whose Present Simple can describe a scheduled event.
TIMETABLE_VERBS = split_words(
    "be have start begin leave arrive open close end finish depart land return need want hope plan"
)
# A past time after one of these can belong to its object: "I remember the party last night".
RETROSPECTIVE_VERBS = split_words("remember regret thank think hope know mean appreciate recall")
DURATIVE_VERBS = split_words(
    "wait study learn play work rain run read swim practise sleep talk walk teach live cook dance"
)
# A bare form of one of these is far more often a verb than a noun, whatever the lexicon says.
COMMON_VERBS = split_words(
    """play go eat drink run swim sing dance read write draw cook sleep walk talk watch wash jump
    study ride fly look listen wait cry laugh climb visit clean make take do come sit stand help
    finish call ask brush buy drive move stop start open love like live stay smile shout kick
    work learn"""
)
# Words whose other dictionary uses ("a like", "I am broke") would hide a learner's mistake.
VERB_ONLY_WORDS = split_words(
    """like likes broke go goes eat eats see sees know knows come comes live studied learned
    collect pretend scare fell"""
)
# Spellings of rare words that are far more often a misspelt -ing form.
MISSPELLING_HOMOGRAPHS = split_words("siting wining planing writting begining ringed haves dos")
# Their Past Simple can arrange a future event: "We cancelled the picnic tomorrow".
PLANNING_VERBS = split_words("cancel book plan arrange move invite prepare reserve order organise")
WEATHER_VERBS = split_words("rain snow")
# Dictionary verbs whose forms are almost always another word, or a misspelling of one.
RARE_VERBS = split_words(
    """saw fell found felt smelt ground bound singe putt plane stope site wine rune seed bit rose
    stole drove spoke shot wound swinge tope hot blue yellow green black white grass glass
    minute dog people station shell pretty well bed school house room table chair page
    better best right okay home ready fee wee"""
)
# Correct in a sense or a dialect that the inflection table leaves out.
RARE_VERB_FORMS = split_words(
    "hanged quitted betted winded focussed focussing benefitted broadcasted"
)
GO_ACTIVITIES = split_words("swim shop hike fish camp ski skate cycle jog run dance")
# Without an object, these usually describe what happens to the subject.
PASSIVE_PRONE_VERBS = split_words(
    "make build break steal find invent sell use send bring buy lock cancel hold invite give take"
)
# Verbs for events that are too brief to be interrupted.
PUNCTUAL_VERBS = split_words(
    """arrive start begin stop finish end fall break drop hit lose find see meet open close ring
    leave scream shout jump wake get go come say tell give buy win hurt cut call smile laugh
    put"""
)
# "By" after one of these gives a place, not an agent: "walk by the river".
MOTION_VERBS = split_words("walk run stand play pass stop jog cycle be")
# A person is almost never the subject of their passive: "I was played with my friends".
ACTIVITY_VERBS = split_words("play dance sing cook jump study climb work learn win feel")
# After "never", these usually report an experience rather than a habit.
EXPERIENCE_VERBS = split_words("see meet hear try visit")
# After "be", a bare form of one of these is more often a verb without its -ing than a noun.
ACTION_VERBS = COMMON_VERBS | split_words(
    "bark shine chase wake feed paint grow skate skip hide chat sneeze cough hop fight"
)
# Their subject can undergo the action without a passive: "The water is boiling".
ERGATIVE_VERBS = split_words("boil burn melt freeze change bake dry shake roll sink spin bounce")
# Before "and" with a past verb, these are an earlier step of the same story.
NARRATIVE_VERBS = (PUNCTUAL_VERBS - {"come"}) | split_words("eat take brush wash walk sit pick")
# With "for ... years", these describe something that began in the past.
LASTING_VERBS = split_words("know live learn study work play teach")
# The listener or the other person is never their direct object.
NO_PERSON_OBJECT_VERBS = split_words(
    "suggest recommend explain say hope insist demand propose speak"
)
# The other person is their direct object, with no "to".
PERSON_OBJECT_VERBS = split_words("ask tell call phone help answer visit meet thank love")
# Verbs that take no clause directly after them.
NO_CLAUSE_VERBS = split_words("want tell like enjoy need let make")
# After "Look!", these can point at a visible result: "Look! He has broken it".
RESULT_VERBS = split_words("break drop lose find finish arrive stop win spill")
