"""Verb forms that the spelling rules do not produce.

lemminflect's own irregular forms mix archaic and wrong ones with the standard ones ("waked",
"ski'd", no "got" participle), so this table replaces them.
"""

from grammar.words import split_words

# Entries are "base past participle". Slashes separate variants, British first.
_TABLE = """
arise arose arisen, awake awoke awoken, babysit babysat babysat, be was/were been,
bear bore borne/born, beat beat beaten, become became become, befall befell befallen,
begin began begun, behold beheld beheld, bend bent bent, bet bet bet, bid bid bid,
bind bound bound, bite bit bitten, bleed bled bled, blow blew blown, break broke broken,
breed bred bred, bring brought brought, broadcast broadcast broadcast, build built built,
burn burnt/burned burnt/burned, burst burst burst, buy bought bought, cast cast cast,
catch caught caught, choose chose chosen, cling clung clung, come came come, cost cost cost,
creep crept crept, cut cut cut, deal dealt dealt, dig dug dug, dive dived/dove dived,
do did done, draw drew drawn, dream dreamt/dreamed dreamt/dreamed, drink drank drunk,
drive drove driven, dwell dwelt/dwelled dwelt/dwelled, eat ate eaten, fall fell fallen,
feed fed fed, feel felt felt, fight fought fought, find found found, fit fitted/fit fitted/fit,
flee fled fled, fling flung flung, fly flew flown, forbid forbade forbidden,
forecast forecast/forecasted forecast/forecasted, forget forgot forgotten,
forgive forgave forgiven, forsake forsook forsaken, freeze froze frozen, get got got/gotten,
give gave given, go went gone, grind ground ground, grow grew grown, hang hung hung,
have had had, hear heard heard, hide hid hidden, hit hit hit, hold held held, hurt hurt hurt,
input input/inputted input/inputted, keep kept kept, kneel knelt/kneeled knelt/kneeled,
knit knitted/knit knitted/knit, know knew known, lay laid laid, lead led led,
lean leaned/leant leaned/leant, leap leapt/leaped leapt/leaped,
learn learnt/learned learnt/learned, leave left left, lend lent lent, let let let,
lie lay/lied lain/lied, light lit/lighted lit/lighted, lose lost lost, make made made,
mean meant meant, meet met met, mow mowed mown/mowed, output output/outputted output/outputted,
pay paid paid, plead pleaded/pled pleaded/pled, prove proved proved/proven, put put put,
quit quit quit, read read read, rid rid rid, ride rode ridden, ring rang rung, rise rose risen,
run ran run, saw sawed sawn/sawed, say said said, see saw seen, seek sought sought,
sell sold sold, send sent sent, set set set, sew sewed sewn/sewed, shake shook shaken,
shear sheared shorn/sheared, shed shed shed, shine shone/shined shone/shined, shoot shot shot,
show showed shown/showed, shrink shrank shrunk, shut shut shut, sing sang sung, sink sank sunk,
sit sat sat, slay slew slain, sleep slept slept, slide slid slid, sling slung slung,
slink slunk slunk, slit slit slit, smell smelt/smelled smelt/smelled,
sneak sneaked/snuck sneaked/snuck, sow sowed sown/sowed, speak spoke spoken,
speed sped/speeded sped/speeded, spell spelt/spelled spelt/spelled, spend spent spent,
spill spilt/spilled spilt/spilled, spin spun spun, spit spat/spit spat/spit, split split split,
spoil spoilt/spoiled spoilt/spoiled, spread spread spread, spring sprang/sprung sprung,
stand stood stood, steal stole stolen, stick stuck stuck, sting stung stung,
stink stank/stunk stunk, stride strode stridden, strike struck struck, string strung strung,
strive strove/strived striven/strived, swear swore sworn, sweat sweated/sweat sweated/sweat,
sweep swept swept, swell swelled swollen/swelled, swim swam swum, swing swung swung,
take took taken, teach taught taught, tear tore torn, tell told told, think thought thought,
throw threw thrown, thrust thrust thrust, tread trod trodden, wake woke woken, wear wore worn,
weave wove/weaved woven/weaved, wed wed/wedded wed/wedded, weep wept wept,
wet wet/wetted wet/wetted, win won won, wind wound wound, wring wrung wrung, write wrote written
"""

# Entries are "prefix-root": the verb inflects like its irregular root.
_PREFIXED_VERBS = """
breast-feed day-dream fore-see fore-tell for-go hand-write mis-hear mis-lay mis-lead mis-read
mis-spell mis-take off-set out-do out-grow out-run out-sell over-come over-do
over-draw over-eat over-feed over-hang over-hear over-pay over-ride over-run over-see over-shoot
over-sleep over-spend over-take over-throw over-write par-take pre-pay pre-set proof-read re-build
re-do re-draw re-make re-pay re-read re-run re-sell re-send re-set re-sit re-take re-tell re-think
re-wind re-write sight-see un-bend under-go under-stand under-take under-write un-do
un-freeze un-wind up-hold up-set with-draw with-hold with-stand misunder-stand
"""


def _parse_tables() -> dict[str, tuple[tuple[str, ...], tuple[str, ...]]]:
    table = {
        base: (tuple(past.split("/")), tuple(participle.split("/")))
        for base, past, participle in map(str.split, _TABLE.split(","))
    }
    for prefix, root in (entry.split("-") for entry in _PREFIXED_VERBS.split()):
        past, participle = table[root]
        table[prefix + root] = (
            tuple(prefix + form for form in past),
            tuple(prefix + form for form in participle),
        )
    return table


IRREGULAR_VERBS = _parse_tables()

# Verbs that are missing from lemminflect.
ADDITIONAL_VERBS = split_words(
    """
    text email blog vlog message tweet skateboard snowboard rollerblade barbecue download upload
    livestream microwave photocopy unfriend recycle unplug sunbathe snorkel kayak practise colour
    tidy bully video hoover vacuum queue revise memorise apologise realise recognise organise
    meow miaow oink trampoline rollerskate roller-skate ice-skate reshape reintroduce
    """
)

AMERICAN_SPELLINGS = {
    "practise": "practice",
    "colour": "color",
    **{
        stem + "ise": stem + "ize"
        for stem in ("apolog", "real", "recogn", "organ", "memor", "summar", "critic")
    },
}

# Verbs of several syllables that double the final consonant in both British and American English.
DOUBLING_VERBS = split_words(
    """
    admit babysit begin commit compel control deter dispel distil emit enrol equip excel expel
    forbid forget format fulfil handicap impel input instil kidnap occur omit output patrol permit
    prefer program propel rebel recur refer regret repel resit submit transfer transmit unplug
    unwrap unzip upset zigzag
    """
)

# The final consonant is never doubled in the standard spelling, although lemminflect allows it.
NON_DOUBLING_VERBS = frozenset({"benefit", "bias", "focus", "gossip", "parallel", "target"})

PRESENT_PARTICIPLE_OVERRIDES = {
    "age": ("ageing", "aging"),
    "be": ("being",),
    "binge": ("bingeing", "binging"),
    "cue": ("cueing", "cuing"),
    "glue": ("gluing", "glueing"),
    "queue": ("queuing", "queueing"),
    "singe": ("singeing",),
}

# Verbs in consonant + o that take -s, and verbs whose -ch is pronounced /k/.
PLAIN_S_VERBS = frozenset({"demo", "disco", "photo", "solo", "stomach"})
