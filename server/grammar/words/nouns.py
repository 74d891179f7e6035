"""Noun classes that decide number and article use."""

from grammar.words import split_words

IRREGULAR_PLURALS = dict(
    pair.split(":")
    for pair in split_words(
        """child:children man:men woman:women foot:feet tooth:teeth mouse:mice goose:geese ox:oxen
        person:people knife:knives leaf:leaves wolf:wolves shelf:shelves wife:wives life:lives
        thief:thieves half:halves loaf:loaves policeman:policemen fireman:firemen postman:postmen
        snowman:snowmen potato:potatoes tomato:tomatoes cactus:cacti/cactuses
        fungus:fungi/funguses hero:heroes echo:echoes mango:mangoes/mangos
        volcano:volcanoes/volcanos
        mosquito:mosquitoes/mosquitos scarf:scarves/scarfs hoof:hooves/hoofs dwarf:dwarfs/dwarves
        quiz:quizzes louse:lice phenomenon:phenomena bacterium:bacteria criterion:criteria
        stomach:stomachs elf:elves calf:calves domino:dominoes buffalo:buffaloes/buffalo
        tornado:tornadoes/tornados radius:radii nucleus:nuclei larva:larvae stimulus:stimuli"""
    )
)
MISFORMED_PLURALS = dict(
    pair.split(":")
    for pair in split_words(
        """childs:children childrens:children mans:men mens:men womans:women womens:women foots:feet
        feets:feet tooths:teeth teeths:teeth mouses:mice gooses:geese sheeps:sheep deers:deer
        knifes:knives leafs:leaves wolfs:wolves shelfs:shelves wifes:wives thiefs:thieves
        homeworks:homework houseworks:housework furnitures:furniture informations:information
        advices:advice equipments:equipment luggages:luggage potatos:potatoes tomatos:tomatoes"""
    )
)
PLURAL_NOUNS = frozenset(
    forms.partition("/")[0] for forms in IRREGULAR_PLURALS.values()
) | split_words("police cattle clothes trousers jeans shorts scissors pyjamas chopsticks noodles")
SINGULAR_NOUNS_IN_S = split_words(
    "news maths mathematics physics gymnastics athletics economics politics christmas tennis chess"
)
INVARIANT_NOUNS = split_words(
    "sheep fish deer goldfish jellyfish starfish salmon series species aircraft data percent yuan"
)
# British English allows a singular or a plural verb.
COLLECTIVE_NOUNS = split_words(
    """family team class group band club staff crowd audience government company choir couple crew
    public committee army rest majority pair philippines netherlands maldives"""
)
# The noun after "of" decides the number: "a lot of water is", "a lot of cats are".
PARTITIVES = split_words("lot lots plenty some most all half any rest percent")
MEASURE_NOUNS = split_words(
    """second minute hour day night week month year term decade century dollar cent pound metre
    meter kilometre kilometer mile centimetre kilo kilogram gram litre degree time"""
)
TITLES = split_words("mr mrs ms miss dr uncle aunt auntie aunty sir")
MASCOT_NAME = "hop"
# Words that are names even in lower case.
NAMES = split_words(
    """mum mom mummy mommy dad daddy grandma grandpa granny grandad mother father santa peter tom
    ben jack john sam bob max nick sue ken lily daisy ruby ivy amy mary tim jenny kitty billy
    minecraft roblox youtube pokemon disneyland"""
)

# Nouns that are grammatical in the singular without a determiner.
MASS_NOUNS = split_words(
    """water milk juice tea coffee soup rice bread toast butter cheese meat beef pork chicken fish
    seafood food fruit sugar salt pepper oil honey jam chocolate candy cake pizza pasta spaghetti
    salad congee porridge cereal sushi hotpot curry tofu yoghurt yogurt cream ice ice-cream popcorn
    corn broccoli cabbage lettuce spinach garlic ginger ham bacon steak sauce flour lemonade cola
    soda wine beer jelly pudding dessert gum sum mango watermelon durian melon pineapple pie duck
    breakfast lunch dinner supper brunch homework housework work money cash time music art science
    history geography maths math english chinese cantonese mandarin putonghua french japanese
    grammar football soccer basketball baseball volleyball badminton tennis golf rugby hockey chess
    cricket dodgeball ping-pong judo karate taekwondo fu chi yoga ballet mahjong sport exercise
    piano violin guitar hide-and-seek tag catch tv television radio news information advice help
    fun luck love peace health weather rain snow wind thunder lightning fog sunshine sunlight light
    heat air smoke fire steam sand mud dust dirt grass hay bamboo wood paper glass plastic metal
    gold silver wool cotton silk clay paint glue ink chalk soap shampoo toothpaste sunscreen
    medicine blood hair skin fur furniture luggage rubbish trash garbage litter traffic noise space
    room energy power electricity gas petrol nature life sleep rest trouble danger progress practice
    knowledge research stuff mail email post school class college university kindergarten
    church bed home town spring summer autumn winter fall night morning noon midnight today tomorrow
    yesterday tonight recess break assembly care part place attention sense silence hope joy fear
    pain magic colour color red blue green yellow black white pink purple orange brown grey service
    business quality land soil earth oxygen fuel coal stone rock flu fever weight speed stationery
    uniform make-up jewellery drama poetry calligraphy origami dictation revision training lego
    goodbye hello goodnight sorry yes no pollution transport travel success truth freedom
    control interest support use access change credit damage respect courage comfort culture
    language software internet wifi cardboard string tape wheat seaweed nectar pollen daylight
    moonlight sound shade shelter laundry waste playtime lunchtime bedtime dinnertime midday
    opera term size oatmeal syrup vinegar ketchup shrimp info fabric variety poverty education
    relaxation cooperation communication conversation construction pronunciation punishment
    entertainment equipment baggage scenery safety beauty anger sadness stress youth"""
)
ABSTRACT_SUFFIXES = ("ing", "ness", "ity", "ence", "ance", "ism", "ology", "ship", "ware")
# Nouns that need no determiner after a preposition.
PREPOSITIONAL_NOUNS = split_words(
    """front top foot hand heart line sale fire holiday vacation duty stage board hospital prison
    camp sea sunrise sunset dawn dusk first last half page number level grade primary form floor
    example mistake accident purpose order turn tune shape fact case person total day week door
    side end phone video tiptoe average track tour display chapter lesson unit platform gate"""
)
VEHICLES = split_words(
    "bus minibus car taxi train tram ferry boat ship plane bike bicycle mtr underground air"
)
# Count nouns whose singular certainly needs a determiner.
COUNT_NOUNS = split_words(
    """student pupil teacher doctor nurse driver farmer singer dancer pilot policeman fireman boy
    girl friend brother sister dog cat rabbit bird hamster turtle pet book pen pencil ruler bag
    schoolbag ball toy robot doll kite bike car computer apple banana egg sandwich umbrella letter
    picture photo story song film movie present card hat coat house elephant lion tiger monkey
    panda bear"""
)
# Nouns that the name of an activity can modify: "dance class".
LESSON_NOUNS = split_words("class lesson teacher club practice team room test")
DESTINATIONS = split_words(
    "school bed church work park library beach zoo supermarket market cinema"
)
ADDITIONAL_NOUNS = split_words(
    """congee hotpot mooncake wonton minibus mtr schoolbag dodgeball taekwondo mahjong putonghua fu
    chi tv pe app ipad tablet smartphone selfie wifi lego playtime ice-cream t-shirt emoji email
    internet website laptop classmate sushi durian lychee origami storybook worksheet fishball
    top popsicle whiteboard lolly hoodie"""
)
SILENT_H_PREFIXES = ("hour", "honest", "honour", "honor", "heir")
CONSONANT_SOUND_PREFIXES = tuple(
    split_words("unif unit univ unio uniq unic use usu uten ukul uran eu ewe one once ufo utop")
)
STRICT_MASS_NOUNS = split_words(
    """homework housework advice information furniture luggage news money music weather bread rice
    equipment rubbish traffic luck fun jewellery stationery baggage"""
)
# Plurals that name a pair, so "a shoes" may mean "a pair of shoes".
PAIRED_NOUNS = split_words("shoes glasses socks gloves boots trainers sandals slippers pants")
# Uncountable, except for portions and kinds: "two waters, please".
SUBSTANCE_NOUNS = split_words(
    """water milk juice tea coffee soup butter sugar salt flour honey oil air sand snow rain ice mud
    beef pork congee toast gold silver wool cotton knowledge health happiness electricity grass"""
)
ING_NOUNS = split_words(
    "building meeting evening wedding training dressing filling topping warning"
)
ACTIVITY_NOUNS = split_words("hobby hobbies job sport activity pastime dream exercise subject")
PLURAL_MODIFIERS = split_words("sports clothes games arts sales drinks savings")
POSSESSIONS = split_words(
    "brother sister dog cat pet rabbit book pen pencil bag toy bike car computer house hair eye"
    " nose leg tail ear bicycle schoolbag phone watch hamster cousin"
)
OWNED_NOUNS = POSSESSIONS | split_words("name face hand head dress smile")
# Each subject maps to the verbs that state a fact of nature about it.
NATURAL_SUBJECTS = {
    "water": ("boil", "freeze"),
    "ice": ("melt", "float"),
    "sun": ("rise", "set"),
    "earth": ("go", "move", "orbit", "travel", "revolve", "spin"),
    "moon": ("go", "move", "orbit", "travel", "revolve"),
}
PERSON_NOUNS = split_words(
    """student pupil teacher doctor nurse driver farmer singer dancer pilot policeman fireman boy
    girl friend classmate brother sister cousin father mother mum dad grandma grandpa
    grandmother grandfather uncle aunt man woman child baby lady person"""
)
# Things that can be boring or exciting, but not bored or excited.
ENTERTAINMENT_NOUNS = split_words("film movie book story game lesson show match party trip cartoon")
# Objects with which "have" is an action, and so can be continuous.
HAVE_ACTIVITIES = split_words(
    """breakfast lunch dinner supper tea meal snack picnic barbecue party lesson class test exam
    meeting shower bath rest nap break fun time holiday race"""
)
