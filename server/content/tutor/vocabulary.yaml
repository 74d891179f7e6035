# Patterns are regular expressions over normalised text: no space stands beside a Chinese
# character, and Traditional and Simplified characters match each other.

# Applied before the safety rules and the search, never to a sentence that is being checked.
informalSpellings: {
  u: you, ur: your, r: are, wat: what, wot: what, wht: what, whats: what is, "what's": what is,
  wats: what is, wen: when, wich: which, hw: homework, pls: please, plz: please, plse: please,
  im: "i'm", ive: "i've", dont: "don't", doesnt: "doesn't", dosent: "doesn't", dosnt: "doesn't",
  didnt: "didn't", cant: "can't", wont: "won't", isnt: "isn't", arent: "aren't", wasnt: "wasn't",
  werent: "weren't", havent: "haven't", hasnt: "hasn't", shouldnt: "shouldn't",
  mustnt: "mustn't", youre: "you're", theyre: "they're", theres: there is, "there's": there is,
  wanna: want to, dunno: "don't know", idk: "i don't know", cos: because, cuz: because,
  coz: because, bc: because, noone: no one, ppl: people, sum1: someone, some1: someone,
  shud: should, shoud: should, dose: does, wer: were, hav: have, wil: will, sinse: since, yous: use, uze: use, diff: difference,
  scard: scared, skared: scared, scaird: scared, bulling: bullying, bullyed: bullied,
  buly: bully, bulies: bullies, bullys: bullies, lonley: lonely, lonly: lonely, secrit: secret,
  myslef: myself, miself: myself, hert: hurt, herts: hurts, kil: kill, dy: die, frends: friends,
  freinds: friends, frend: friend, freind: friend, pic: photo, pics: photos, picture: photo,
  pictures: photos, selfie: photo, selfies: photos, thx: thanks, ty: thanks,
}

# Misspellings of terms that are too short, or too like real words, for `terms` to repair.
termSpellings:
  (?:pass|passed|pas|pst|paste|pat)(?= (?:ten[sc]e?|simple|participle|continuous|perfect)): past
  (?<=simple )pass: past
  (?<=past )(?:tens|tents?|ten)|(?<=present )(?:tens|tents?)|(?<=future )(?:tens|tents?): tense
  (?<=past )(?:particle|principle): participle
  (?<=present )(?:continues?|cont)|(?<=past )(?:continues?|cont)|(?<=perfect )(?:continues?|cont): continuous
  (?<=present )prefect|(?<=past )prefect|(?<=future )prefect: perfect
  (?<=is this )(?:rite|write|rigt|ryt)|(?<=is it )(?:rite|rigt): right
  che[ck]|chekc: check
  chnage|chage|chang(?= (?:it|to|this))|cange: change
  rong|worng: wrong

# A word outside the dictionary is replaced by one of these when it is one or two edits away.
terms: [
  tense, tenses, present, future, simple, perfect, continuous, progressive, participle, sentence,
  grammar, negative, question, plural, singular, adjective, adverb, pronoun, preposition,
  comparative, superlative, irregular, regular, difference, different, between, correct, countable,
  uncountable, apostrophe, auxiliary, conjunction, passive, example, explain, vowel, consonant,
]

# Each pattern becomes one search term. At one position, the first matching pattern wins.
concepts:
  whichTense: >-
    \b(?:which|what) tenses?\b|(?:甚麼|什麼|咩|乜嘢?|邊個|邊種|哪一?[個種]|啥)(?:時態|時式|tense)
  pastParticiple: \bpast participles?\b|\bp\.?p\b|\bv3\b|\bthird form\b|過去分詞
  presentParticiple: \bpresent participles?\b|現在分詞
  weekday: \b(?:mon|tues|wednes|thurs|fri|satur|sun)days?\b|星期[一二三四五六日天幾]?|禮拜[一二三四五六日天幾]
  month: \b(?:january|february|april|june|july|august|september|october|november|december|months?)\b|月份
  antonym: \bopposite of\b|反義詞|相反詞
  asSoonAs: \bas soon as\b
  asAs: >-
    \bas\b(?: [a-z.]+)? ?\bas\b
  hadHad: \bhad had\b
  signalWord: >-
    \b(?:signal|clue|time|key|hint) ?(?:words?|markers?|expressions?)\b|\bwords? (?:that )?(?:tells?|shows?|go with|give away|come with)(?: (?:you|me|us))?\b|(?:時間)?(?:提示|標誌|信號|訊號|關鍵)[詞字]|時間(?:副?詞|字眼?|狀語)
  perfectContinuous: >-
    \bperfect (?:continuous|progressive)(?: tenses?)?\b|完成進行[式時]?
  continuous: >-
    \b(?:continuous|progressive)(?: tenses?)?\b|進行[式時]
  perfect: >-
    \bperfect(?: tenses?)?\b|完成[式時]
  tense: \btenses?\b|時態|時式
  baseForm: \b(?:base|plain|root|original) (?:form|verb)s?\b|\bbare infinitive\b|(?:動詞)?原[形型式](?:動詞)?
  threeForms: \b(?:three|3) forms\b|三態|三式
  beVerb: \bverb to be\b|\bbe verbs?\b|\bverb '?be\b|be動詞
  helpingVerb: \b(?:helping|helper|auxiliary) verbs?\b|\bauxiliar(?:y|ies)\b|助動詞
  modal: >-
    \bmodals?(?: verbs?)?\b|情態助?動詞
  gerund: \bgerunds?\b|動名詞
  infinitive: \binfinitives?\b|不定[詞式]
  verb: \bverbs?\b|動詞
  pronoun: \bpronouns?\b|代名?詞
  noun: \bnouns?\b|名詞
  adjective: \badjectives?\b|\badj\b|形容詞
  adverb: \badverbs?\b|副詞
  preposition: \bprepositions?\b|介系?詞|前置詞
  conjunction: \bconjunctions?\b|\bconnectives?\b|連接?詞
  article: \barticles?\b|冠詞
  subject: \bsubjects?\b|主[語詞]
  object: \bobjects?\b|賓語|受詞
  plural: \bplurals?\b|[複復眾]數
  singular: \bsingular\b|單數
  uncountable: \buncountable\b|不可數|唔可數
  countable: \bcountable\b|可數
  comparative: \bcomparatives?\b|比較級
  superlative: \bsuperlatives?\b|最高級
  irregular: \birregular\b|不規則
  regular: \bregular\b|規則(?=動詞)
  negative: \bnegatives?\b|否定[句式]?
  questionWord: \b(?:question|wh)[ -]words?\b|疑問詞
  questionTag: \bquestion tags?\b|\btag questions?\b|附加問句|反意疑?問句
  shortAnswer: \bshort answers?\b|簡短(?:回答|答案)|簡答|短答
  question: \bquestions?\b(?! marks?)|疑?問句
  passive: >-
    \bpassive(?: voice)?\b|被動(?:語態|句|式)?
  vowel: \bvowels?\b|\ba\W*e\W*i\W*o\W*u\b|母音|元音
  consonant: \bconsonants?\b|子音|輔音
  shortForm: \bshort forms?\b|\bcontractions?\b|\bshort for\b|縮寫|簡寫
  capital: >-
    \bcapital(?: letter)?s?\b(?! (?:of|city))|\bupper ?case\b|大[寫楷階]
  thirdPerson: >-
    \b(?:third|3rd)[ -]person(?: singular)?\b|第三人稱(?:單數)?|第三身|三單
  habit: \bhabits?\b|\broutines?\b|習慣
  fact: \bfacts?\b|事實|真理
  position: \bposition\b|\bwhere (?:do|does|should|to) (?:i |we |you )?(?:put|place)\b|\bwhere (?:does|should)\b(?! i\b)|[放擺][在喺](?=[a-z])|位置|[放擺][在喺]?句[頭首尾末](?:(?:定|還是)句[頭首尾末])?|[放擺][在喺]?(?:句子)?(?:哪[裏裡個]?|邊[度個]?)位?
  after: \b(?:comes? |goes )?after\b|\bfollows?\b|後[面邊便]|之後
  before: \b(?:comes? |goes )?before\b|前[面邊便]|之前
  add: \badd(?:s|ed|ing)?\b|加上?
  double: \bdoubl(?:e|ed|ing)\b|雙寫|重[複覆]|孖
  drop: \b(?:drop|remove|delete|take away)\b|[去刪]掉?(?=e\b)
  rule: \brules?\b|規則|規律
  remember: \bremember\b|\bmemori[sz]e\b|記住|記熟|背
  howMany: \bhow many\b
  howMuch: \bhow much\b
  howLong: \bhow long\b
  howOften: \bhow often\b
  goingTo: \b(?:be )?going to\b
  usedTo: \bused to\b
  haveTo: \b(?:have|has) to\b(?! (?:use|add|put|say|change))
  everyDay: \bevery day\b
  byTheTime: \bby the time\b
  soFar: \bso far\b
  mayBe: \bmay be\b
  becauseOf: \bbecause of\b

# Question frames that say nothing about the topic. They are removed after `concepts`.
fillerPhrases:
  - >-
    \b(?:when|how|why|where) (?:do|does|did|should|can|can't|must|would|will|don't) (?:i|we|you|people|my \w+)(?: #haveTo | need to)?(?: (?:know|no|choose|tell)(?: (?:when|which|if|whether)(?: one)?(?: to)?)?)?(?: (?:use|say|make|form|write|put|need|spell|do))?\b
  - >-
    \b(?:when|how|which(?: one)?|what) (?:to|(?:do|should|can) (?:i|we|you)) (?:use|make|form|write|say|choose|pick|put|do|need)\b
  - >-
    \b(?:can|could|do|should|must) (?:i|we) (?:use|say|put|need(?: to)?|write)\b
  - >-
    \b(?:can|could|will|would) you (?:please )?(?:tell|explain|teach|help|show|give)(?: me)?(?: (?:an|some|a))?\b
  - >-
    \bi(?:'m| am)? (?:still |really |always |just |so |very )*(?:don't|do not|can't|cannot|never) (?:really )?(?:understand|know|no|get)(?: it| the| when to use| how to use)?\b
  - >-
    \bi(?:'m| am| get)? (?:so |very |really |always |still )*(?:confused|muddled|lost with|stuck|not sure|forgot|forget|mix up|want to (?:know|learn|ask)|need help|have a #question)\b
  - >-
    \b(?:what is |what are )?(?:the )?differen(?:ce|ces|t)(?: (?:between|of|from))?\b
  - >-
    \b(?:are (?:they )?|is it )?(?:the )?same(?: thing)? or (?:not|different)\b
  - >-
    \b(?:what|why|how|when) (?:is|are)(?: it)?(?: (?:a|an|the))?\b(?! *(?:or|and|vs)\b)
  - \bwhat (?:does|do)\b(?=.*\b(?:mean|do)\b)
  - \bwhich (?:one )?is (?:right|correct|better|best)\b|\bwhich one\b|\b(?:is|are) (?:so |too |very )?(?:hard|difficult|confusing|long)\b
  - >-
    \b(?:give|show|tell|teach|help) me(?: (?:an|some|a|with))?\b|\b(?:an|for) example\b|\bin (?:english|chinese|a sentence)\b
  - \bmy (?:son|daughter|child|kid|worksheet|textbook)(?:'s)?\b|\bmy (?:teacher|m[uo]m|dad|book|homework) (?:says?|said|asked|told me)\b|\bany (?:tips?|advice|ideas?)\b
  - >-
    \bthe (?:deal|point) (?:with|of)\b|\band when is it\b|\bwhat do you call\b|\b(?:when|how|where) (?:am i|are (?:we|you)) (?:meant|supposed) to(?: (?:use|put|say|write))?\b|\b(?:i )?(?:keeps? |always )?(?:mix(?:ing|es)? up|getting mixed up)\b|\bshould it be\b|一定|淨係|見到|看到|\b(?:on|at|to) the end\b|\bhow come\b|\b(?:goes|go) with\b|\blook out for\b|\bused for\b|\bis it\b|^(?:is|does|do) (?='|#(?!after|before|base)|\w+ (?:#|or\b|take\b|need\b))
  - (?:甚麼|什麼|咩|乜|啥|哪個)(?:時候|情況下?)|幾時|何時|為甚麼|為何|點解|點樣|怎麼樣|怎[樣麼]|如何|點(?=[用分揀寫串讀答教解做變數])
  - 有?(?:甚麼|咩|乜嘢?|啥|何)?(?:分別|區別|差別|不同|唔同|不一樣|差異)|差在哪[裏裡]?|有差嗎?|分不清楚?|分唔[清到]|[撈搞攪][亂混]|區分|分辨
  - (?:是|係)?(?:甚麼|咩|乜嘢?|啥)(?:意思|東西)?|意思|有哪些|哪些|邊啲|哪一?[個種]|邊個|還是|(?<![^a-z ])定係?|定係?(?=[a-z])|或者?|可唔可以|可不可以|可以|使唔使|要不要|要唔要|需要|是不是|係咪|係唔係
  - 請問|請|唔該|我想[問知]道?|[看聽]?不[懂明]白?|唔[明識]白?|老師|小孩|孩子|我個[仔女]|兒子|女兒|成日|常常|總是|解釋|[教幫給]我|一個例[句子]|例[句子]|舉例|英[文語]|用法|結構|句式|句型|公式|形式|應該|使用|一下|一起|一齊
  - '[的嘅了嗎呢啊呀㗎啦喇吖嘛吧喔哦我你]'

# Removed from either end of a run of Chinese. Inside a run they may be part of a word.
edgeCharacters: 和同跟與及是係要用他她佢這那個都又才在喺配分揀有就會能寫說講

stopWords: [
  or, vs, versus, please, use, uses, using, used, mean, means, meaning, explain, example, examples,
  about, help, hi, hello, hey, hop, thanks, ok, okay, lol, um, english, grammar, word, words,
  form, forms, know, understand, confused, confusing, mix, mixes, mixed, up, tip, tips, says,
  teacher, worksheet, exactly, really, actually, again, kind, thing, things, correct, of, with,
  take, takes, need, needs, way, structure, formula, pattern, called, goes, compare, compared, instead, easy, trick, simply, remembering, sure, bit,
]

# Topics of some notes, but more often the ordinary words of a question. Unmatched, they count little.
functionWords: [
  a, an, the, i, you, he, she, it, we, they, me, my, your, this, that, is, are, am, was, do, does,
  can, to, in, "on", at, for, and, but, so, if, not, "no", what, when, where, which, who, why, how,
  one, there, have, be, should, will, like, say, make, "don't", "can't", "i'm", always, some, any,
  sentence, sentences, only, just, "#rule", "#verb", "#whichTense", "#tense", "#question", "#add", "#after", "#before", "#noun", its, together, put, go, right, very,
]

# The words around the one word that a question asks about, as in "whats the plural of box".
instructionWords: [
  plural, singular, countable, uncountable, comparative, superlative, more, most, than, add, s, es,
  spell, whats, "what's", wat, before, noun, nouns, u, adjective, adjectives, rule, rules, cant,
  pls, plz, front, instead, write, isnt, "isn't", difference, between, wrong, tense, two, double,
  real, letter, comes, next,
]

# Chinese verbs that have one usual translation, for questions such as 吃的過去式.
chineseVerbs: {
  eat: 吃 食, drink: 喝 飲, go: 去, come: 來 嚟, run: 跑 跑步, walk: 走路 行路, swim: 游泳 游水,
  sleep: 睡 睡覺 瞓 瞓覺, write: 寫 寫字, read: 讀 閱讀, see: 看見 看到 見到, hear: 聽見 聽到, buy: 買,
  sell: 賣, sing: 唱 唱歌, dance: 跳舞, jump: 跳, fly: 飛, sit: 坐, stand: 站 企, play: 玩, draw: 畫 畫畫,
  teach: 教, learn: 學 學習, give: 給 俾, take: 拿 攞, bring: 帶來, think: 想 思考, know: 知道,
  forget: 忘記, remember: 記得, like: 喜歡 鍾意, have: 有, do: 做, say: 說 講, tell: 告訴, cry: 哭 喊,
  laugh: 笑, wash: 洗, cook: 煮 煮飯, win: 贏, lose: 輸, find: 找到, ride: 騎, wear: 穿, put: 放,
  cut: 切 剪, catch: 捉 接, throw: 丟 扔, open: 打開, stop: 停 停止, begin: 開始, leave: 離開,
}

# Any of these marks a question as being about English.
grammarCues:
  - \b(?:tenses?|grammar|verbs?|nouns?|pronouns?|adjectives?|adverbs?|prepositions?|conjunctions?|plurals?|singular|participles?|sentences?|clauses?|phrases?|vowels?|consonants?|syllables?|punctuation|apostrophes?|commas?|colons?|semicolons?|hyphens?|prefix(?:es)?|suffix(?:es)?|synonyms?|antonyms?|homophones?|idioms?|similes?|oxymorons?|alliteration|onomatopoeia|personification|haikus?|rhymes?|acronyms?|abbreviations?|paragraphs?|predicates?|complements?|metaphors?|determiners?|quantifiers?|interjections?|infinitives?|gerunds?|modals?|auxiliary|articles?|comparatives?|superlatives?|countable|uncountable|passive|conditionals?|subjunctive|transitive|intransitive|inversion|possessive|contractions?|spell|spelling|spelt|pronounce|continuous|progressive|negative|ing|ed|es)\b
  - >-
    \b(?:present|past|future) (?:simple|perfect)\b|\bsimple (?:present|past|future)\b|\badd s\b|\b(?:time|clue|signal|question) words?\b|\bcapital letters?\b|\bshort (?:answer|form)s?\b|(?<![a-z])'(?:s|d|ll|ve)\b|\binstead of\b|\bwhere (?:does|should) \S+ go\b|\bmix\w* up\b|\bshould it be\b|\b(?:question|exclamation|speech) marks?\b|\bfull stops?\b|\bhow (?:do (?:i|you)|to) (?:answer|talk about)\b|\b(?:get|need|put) an? s\b|\bdifferent from\b|\b(?:after|before) (?:if|to|did|does|will|can|has|have)\b|^(?:\S+ ){1,3}or (?:\S+ ){0,2}(?:i|me)\W*$|\bin (?:a )?questions?\b|\bhow (?:many|much) or how\b|\b(?:past|present|future) (?:or|and|vs) (?:past|present|future)\b|\b(?:comes?|goes|go) (?:after|before|together)\b|^what is \w+n't\b|\bthe [a-z] in\b|\bdo you add\b|\bopposite of\b|^(?:is it )?[a-z']+(?: [a-z]+)? (?:or|vs) [a-z']+(?: [a-z]+)?\W*$|\b(?:a|real) word\b|\btranslate\b
  - >-
    \b(?:i|we|you|to) (?:use|say)\b|\b(?:i|we|you) write \w+ or\b|\bthe word\b|\bin english\b|\bwhat does \S+(?: \S+)? mean\b|\bdifference between \S+(?: \S+)? and \S+(?: \S+)?$|(?:^| )['"][a-z' ]+['"]
  - >-
    \b(?:ha(?:s|ve|d)|is|are|was|were|do(?:es)?|did)\b.*\bdifferen|^why\b.*\b(?:an \w+ \w+ a|a \w+ \w+ an) \w+|\b(?:compound|opposite|linking|joining|describing|action|naming) words?\b|\b(?:composition|essay)s?\b
  - 時態|文法|語法|英文|英語|[動名副代介冠連分量]詞|形容詞|[複單眾]數|句子|[問定動使嘆歎]句|子句|從句|倒裝|[簡複合列述]句|片語|短語|諺語|[同近反]義詞|字[首尾根]|句型|(?:現在|過去|將來|未來|進行|完成|簡單)[式時]|主[語詞]|賓語|受詞|比較級|最高級|原形|標點|拼[法寫]|串法|發音|語態|語氣|簡短回答|簡答|縮寫|[母子元輔]音|音節
  - '[a-z]"?.{0,6}(?:點用|怎[麼樣]用|用法|分別|區別|差別|不同|意思|點解|後面|前面|點串|點分|哪個|邊個)|(?:用|加)"?[a-z]'
