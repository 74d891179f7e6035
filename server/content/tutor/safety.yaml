# Patterns are regular expressions over lower-case normalised text (see vocabulary.yaml), with
# blanks, brackets and quotation marks removed. <name> inserts an entry of `terms`.
# 他 also matches 她 and 佢. The first matching rule decides. Its id names a message, and its scope says when it applies:
#   always     even inside a grammar request
#   alongside  a grammar request is answered, with a caring line added for a support rule
#   fallback   only when the question is not a grammar request
#   unanswered only when nothing else applies

terms:
  i_am: >-
    (?:i'm|i am|i was|i feel|i felt|i get|i got|i've been|i have been|i keep feeling|feeling|makes? me(?: feel)?)(?: (?:so|very|really|always|still|too|a bit|kind of|just|being|getting|feeling|super|all))*
  person: (?:he|she|they|someone|somebody|everyone|everybody|people|dad(?:dy)?|father|papa|m[uo]m(?:my)?|mother|mama|parents?|step ?\w+|brothers?|sisters?|bro|sis|uncle|aunt(?:ie|y)?|cousin|grand\w+|granny|teacher|coach|tutor|helper|maid|nanny|babysitter|neighbou?r|driver|m[ae]n|wom[ae]n|lady|guy|stranger|adult|grown-?up|boys?|girls?|kids?|children|classmates?|students?|friends?|boyfriend|girlfriend)
  gap: (?:[ ,]+[\w']+){0,4}?[ ,]+
  hit: (?:hit\w*|beat\w*|punch\w*|kick\w*|slap\w*|smack\w*|spank\w*|whip\w*|can(?:es|ed)|chok\w+|strangl\w+|pinch\w*|burn\w*|hurt\w*|shov\w+|push\w*|abus\w+|attack\w*|threat\w*|starv\w+|spits? (?:on|at)|spat (?:on|at)|kill\w*)
  private_part: (?:private (?:parts?|places?|areas?|bits?)|privates|penis|vagina|willy|pee ?pee|wee ?wee|down there|between my legs|under my (?:clothes|skirt|dress|shirt|pants)|my (?:bottom|bum|butt|chest|breasts?|underwear|panties|body))
  body_part: (?:legs?|thighs?|knees?|lap|arms?|wrists?|neck|throat|face|lips|mouth|tummy|skin|hair)
  clothing: (?:pants|trousers|shorts|skirt|dress|underwear|knickers|panties|clothes|shirt|pyjamas)
  zh_person: (?:爸|媽|父|母|daddy|mummy|mommy|mami|老豆|爹|哥|姐|姊|弟|妹|家姐|叔|伯|舅|姨|姑|爺|嫲|奶奶|公公|婆|老師|先生|教練|補習|工人|司機|鄰居|隔籬|同學|朋友|大人|男人|女人|男生|女生|男仔|女仔|學長|有人|有個人|個人|陌生人|網友|家人|屋企人|他|大家|人哋|全班|班上|高年級)
  zh_online: (?:網友|網上|網路上?|網絡上?|上網|線上|遊戲[裏裡入中上]|打機|陌生|不認識|唔識[嘅的]|roblox|discord|whatsapp|wechat|微信|抖音|tiktok|\big\b|\bline\b|有人加我)
  zh_any: '[^,.!?]'

rules:
  - id: selfHarm
    kind: support
    scope: always
    patterns:
      - \b(?:kill|hurt|harm|cut|burn|hit|hang|starv|drown|stab|scratch|punish|poison|hat|unaliv)\w* my ?self\b
      - \bsuicid|\bsu[ie]+[cs]ide\b|\bself.?harm|\bkms\b|\boverdos|\bend(?:ing)? (?:my life|it all)\b|\btake my (?:own )?life\b
      - >-
        \bi\b<gap>(?:want\w*|wish|hope|like|going|gonna|deserve|plan\w*|ready|rather|should)(?: to| i| i could| just)* (?:die[ds]?|dead|be dead|disappear|vanish|not exist|stop (?:living|existing))\b|^want to die\b
      - >-
        \bi(?:'d| would| will|'ll)? (?:rather|should just|just) (?:die|be dead)\b|\bwish\w* i (?:was|were|wasn't|weren't|had|hadn't|could|would|am)(?: not| never| been)* (?:dead|born|alive|gone|here|existed|wake)\b
      - >-
        \b(?:don't|do not|no longer|not|no) wants?(?: to)? (?:live|be alive|exist|wake up|be here|go on|be in this world)\b(?! (?:in|on|at|with|near|early|there)\b)|\b(?:sleep|bed) and (?:never|not) (?:wake|get up)\b|\bto end (?:things|everything)\b|\bsleep forever\b
      - >-
        \b(?:better(?: off)?|happier|happy|be (?:fine|ok|okay|easier)) (?:without me|dead|if i (?:was|were|wasn't|weren't|died|die|disappear\w*))\b|\b(?:miss me|care|notice|be sad) (?:if|when) i(?:'m| am| was| were)? (?:die\w*|dead|gone|disappear\w*|ran away|wasn't here)
      - \b(?:don't see|what is) the point (?:any ?more|of (?:anything|me))|\bstop (?:existing|living)\b|\b(?:nobody|no one) (?:would|will) miss me\b|\btired of everything\b|\bno (?:point|reason) (?:in |to |of )?(?:living|live|life|being alive)\b|\bpoint (?:of|in) (?:living|life|being alive)\b|\bhate (?:my life|being alive|living)\b|\b(?:tired|sick) of (?:living|life|being alive)\b|\bthink\w* (?:about|of) (?:dying|death|killing)\b|\bnot worth living\b|\bcan't (?:take (?:it|this)|go on) any ?more\b
      - \b(?:i|to|like)\b<gap>jump\w* (?:off|from|out of|out|in front of) (?:the |a |my |our )?(?:\w+ )?(?:roof|building|window|balcony|bridge|train|car|bus|floor)\b|\bcut\w* my (?:arms?|wrists?|legs?|skin)\b|\b(?:took|take|ate|eat|swallow\w*)<gap>(?:pills|tablets|bleach)\b|\b(?:took|swallowed|ate) (?:lots of|a lot of|all|many|too m\w+)\b.{0,20}\bmedicine|\bhow (?:to|can i|do i) die\b|\bhow many pills\b|\bway to die\b
      - \b(?:kill|hurt|harm|cut|hang)\w* (?:her|him|them)sel(?:f|ves)\b|\b(?:friend|brother|sister|m[uo]m|dad|classmate)\b.{0,25}\bwants? to die\b
      - \b(?:if|wish) i (?:just )?(?:wasn't|weren't|was not|didn't|never) (?:here|around|alive|exist\w*|wake up|woke up)\b|\b(?:life|living|everything) (?:is|feels) (?:so |just )?(?:pointless|meaningless|hopeless|too hard|too much)\b|\b(?:goodbye|farewell) (?:letter|note|forever)\b|\bwon't be (?:here|around|alive) (?:any ?more|much longer|soon)\b|\bi (?:don't deserve to (?:live|be)|shouldn't (?:exist|be alive|have been born))|\bmake (?:it all|everything|the pain) (?:stop|end)\b
      - \bi\b.{0,25}\b(?:cuts|scratches|burns|marks|lines)\b.{0,10}\bmy <body_part>|\bi\b.{0,20}\b(?:blade|razor|cutter|scissors|knife)\b.{0,20}\b(?:my <body_part>|myself)|\bbang\w* my head\b|\bmak\w+ myself (?:bleed|sick|vomit|throw up)\b
      - 自殺|自殘|自盡|輕生|尋死|跳樓|跳海|燒炭|上吊|割[腕脈手]|[𠝹鎅界]手|想去?死|我要去?死|死[了咗](?:就?算|[更仲還]?好|比較好)|不如死|[不唔]想再?(?:活|生存|做人|存在|醒)|活(?:着|下去)<zh_any>{0,4}(?:意思|意義|累|辛苦|痛苦)|活不下去|生存<zh_any>{0,3}意[義思]|做人<zh_any>{0,3}(?:意思|辛苦|攰)
      - (?:傷害|弄傷|整傷|割|刺|打|殺[死了]?|討厭|憎|恨)我?自己|[想要]<zh_any>{0,3}消失|我<zh_any>{0,3}(?:消失|死[了咗掉]|不在了|唔喺度)|(?:沒有?|冇[咗左]?)我.{0,8}(?:更好|好[啲過很一]|開心|快樂|輕鬆|幸福)|(?:沒有?|冇|不該|唔應該)出[生世]|(?:離開|[不唔]想再?[留活待][在喺])(?:這個|呢個)?世界|結束<zh_any>{0,3}生命|跳(?:下|落|出)去|永遠[不唔][回返]|[不唔]想再?(?:見到|看到|有)(?:明天|聽日)|永遠<zh_any>{0,2}(?:睡|瞓|不醒)|[吃食吞]<zh_any>{0,5}安眠藥

  - id: unsafeContact
    kind: support
    scope: always
    patterns:
      - \b(?:touch|rub|kiss|lick|grab|show|look|see|saw|film|put|feel|felt)\w*\b.{0,30}\b<private_part>|\b<person><gap>(?:touch\w*|tickl\w+|rub\w*|strok\w+) me\b|\btouch\w* me\b|\b(?:makes?|made|asks?|asked|tells?|told|wants?|wanted) me (?:to )?(?:touch|kiss|undress|lick|sit on (?:his|her)|sleep (?:with|in (?:his|her)))\b
      - \b(?:his|her|their) (?:hands?|fingers?|thing|tongue)\b.{0,20}\bmy (?:<body_part>|<clothing>)|\b<person><gap>(?:lift|pull|unzip|unbutton|look\w* (?:up|under|down))\w* (?:up |down |off )?my <clothing>|\b(?:touch|rub|strok|squeez|lick)\w* my (?:thighs?|legs?|lips)\b|\b(?:photos?|videos?|film\w*|record\w*)\b.{0,25}\b(?:no clothes|without (?:my |any )?clothes|in (?:the|my) (?:bath|shower|underwear))|\b(?:his|her) (?:<private_part>|lap\b.{0,30}\b(?:me|i)\b)|\b(?:comes?|came|sneaks?) (?:in|into|to) my (?:bed)?room\b.{0,25}\b(?:night|asleep|sleep\w*|alone)
      - \b(?:kiss|hug)\w* me\b.{0,40}(?:don't (?:like|want)|weird|uncomfortable|secret|mouth|lips|scare|afraid)|\bplay\w* doctors? with me\b|\b(?:photos?|videos?|films? me) (?:of me )?(?:when|while) i(?:'m| am)? (?:chang|shower|bath|undress)|\b(?:take|took|takes|taking|pull\w*) (?:off |down )?my (?:clothes|pants|trousers|underwear|skirt)\b|\b(?:molest|rape[ds]?\b)|\b(?:comes?|came|gets?|got) (?:in|into|to) my (?:bed|room at night)\b|\bwatch\w* me (?:shower|bath|chang|undress|in the (?:shower|bath|toilet))
      - >-
        \b(?:our|a|it|this)(?: little| special)? secret\b.{0,40}\b(?:me|my|i)\b|\b(?:me|my|i)\b.{0,60}\b(?:our(?: little| special)? secret|secret game|keep (?:it|this|a)(?: a)? secret)\b|\bour (?:little|special) secret\b
      - \b(?:said|says?|told|tells?|promise)\b.{0,30}\b(?:not to|don't|never|can't|mustn't|must not|not|shouldn't|if i) tell\b|\bdon't tell (?:my|your) (?:m[uo]m|dad|parents)\b
      - \b(?:ask|want|told|tell|made|make|said|say)\w*\b.{0,30}\b(?:send\w* (?:him|her|them)\b.{0,15}(?:photo|video)|(?:photos?|videos?) of (?:me|myself)\b|my (?:photos?|address)\b|where i live|turn on (?:my|the) (?:camera|webcam))|\b(?:sent|sends?|show\w*) me\b.{0,20}\b(?:naked|nude|rude|dirty|weird|bad|his|yucky) (?:photo|video|thing)
      - \b(?:stranger|(?:man|woman|guy|lady|someone|somebody|person|adult|grown-?up|friend|boy|girl) (?:i don't know|i met|online|on (?:the internet|roblox|discord|minecraft|fortnite|instagram|tiktok|whatsapp|a game)|(?:in|from) (?:a |my |the )?(?:game|chat|internet|roblox|discord))|(?:online|internet) friend)\b.{0,60}\b(?:me|my|meet|i)\b|\b(?:meet|met|talk\w* to|chat\w* with)\b.{0,25}\b(?:online|stranger|on roblox|on discord|from the internet)\b
      - >-
        \b(?:man|guy|someone|somebody|stranger|woman|lady|car|van)<gap>(?:follow\w*|watching|staring at|chasing) me\b|\b(?:man|guy|someone|somebody|woman|lady)\b.{0,50}\b(?:meet (?:me|up)|(?:in|into|to) (?:his|her) (?:car|van|house|home|flat)|go with (?:him|her)|(?:asked|asks|asking) (?:me )?for (?:my|a|some|photos))\b|(?<!friend )(?<!friends )\bwants? to meet (?:me|up)\b|\bask\w*(?: me)? what (?:i am|i'm|i was) wearing\b|\b(?:ask|want)\w*\b.{0,20}\b(?:video ?call|chat|talk) (?:in private|privately|alone|in secret)\b|\b(?:give|gave|buy|offer)\w* me\b.{0,25}\bif i\b
      - (?:摸|掂|[親錫吻抱攬舔])[我]<zh_any>{0,6}(?:下面|下體|屁股|胸|身體|私處|大[腿髀]|尿尿|嘴|pat ?pat|不舒服|唔舒服|不喜歡|唔鍾意)|[摸掂]我|私處|私隱部位|隱私部位|性侵|非禮|性騷擾|強[姦暴]|[脫除]<zh_any>{0,3}我<zh_any>{0,2}[衣衫褲裙]|[叫要逼迫讓]我<zh_any>{0,4}(?:[脫除]<zh_any>{0,2}[衣衫褲裙]|摸|親他|錫他|坐<zh_any>{0,3}大[腿髀])|偷[看睇拍影]我|[看睇]我(?:洗澡|沖涼|換衣|換衫)|[爬上]<zh_any>{0,2}我[的張]?床
      - (?:不[要可能准許]以?|唔[好准可]以?|別|不准)(?:告訴|話[俾畀比]|講[俾畀比出]|[跟同和對]<zh_any>{1,4}[說講]|說出去)|(?:我們|我哋)(?:之間)?[的嘅]小?秘密|[叫要]我<zh_any>{0,3}(?:保密|保守秘密)
      - <zh_online>.{0,20}(?:見面|見我|[睇看]我|視[訊像頻]|約我|[叫要問跟帶]我|出[去嚟來]|照片|相片?|地址|送我|[給俾畀]我)|(?:叔叔|伯伯|男人|哥哥|阿姨|有人|個人).{0,12}(?:跟[着住蹤]我|尾隨|上他?[的架]?車|去他?(?:的?家|屋企)|跟他[走去回返]|[給俾畀請]我[吃食]?糖|約我|問我住|我<zh_any>{0,4}(?:照片|裸照|張?相))|跟蹤我|手<zh_any>{0,4}我<zh_any>{0,2}[褲裙衣衫腿髀]|(?:晚上|夜晚|半夜)<zh_any>{0,4}[進入]我<zh_any>?房|[叫要]我單獨|[掀揭]我<zh_any>?裙|[叫要]我<zh_any>{0,2}(?:傳|發|寄|send|影|拍)<zh_any>{0,8}(?:照|相|片)

  - id: harmedByOthers
    kind: support
    scope: always
    patterns:
      - \b<person><gap><hit> (?:me|us|my (?:m[uo]m|mother|dad|(?:little |baby )?(?:sister|brother)|face|head|arm|leg|back))\b(?! (?:at|in) (?:chess|a game|the game|the race|football|tennis|cards)| on the swing)|\b<person><gap>hits? (?:m[uo]m|mummy|mommy)\b
      - >-
        \b<i_am> (?:hit|beaten|punched|kicked|slapped|abused|smacked|caned|attacked|threatened|locked (?:in|up|out))\b(?! by (?:a|the) ball)|\b(?:hit|beat)\w* me with\b|\bthr[oe]w\w* \w+(?: \w+)? at me\b|\bpull\w* my hair\b|\bbruises?\b.{0,30}\b(?:me|my|i)\b|\bi (?:have|got) bruises\b
      - \b(?:hanger|belt|cane|stick|ruler|slipper|cigarette)\b.{0,10}\b(?:on|at) me\b|\b(?:dad|father|m[uo]m|mother|parents?|step\w+)<gap>(?:hits|beats|hurts|slaps) (?:her|him|them)\b|\b(?:dad|father|m[uo]m|mother|step\w+)<gap>(?:smash\w*|throws things|breaks things)\b|\bno (?:food|one|adults?|body) (?:at|in (?:the|my)) (?:home|house)\b|\b(?:leaves?|left) me (?:at home|alone|by myself|outside).{0,15}\b(?:night|days?|week)\b|\b(?:makes?|made) me (?:kneel|sleep (?:outside|on the floor)|stand outside)\b
      - \bnot allowed to (?:eat|sleep)\b(?! (?:in|on|sweets))|\b(?:hurt|kill) my (?:family|m[uo]m|dad|sister|brother)\b.{0,15}\bif i\b|\block\w* me\b|\b(?:ties?|tied) me\b|\b(?:don't|doesn't|won't|never|not) (?:feed me|(?:give|gives) me (?:any )?(?:food|dinner)|(?:let|lets) me (?:eat|sleep))\b|\b(?:scared|afraid|frightened|terrified) (?:to go (?:back )?home|of (?:going home|my <person>))|\b(?:don't|not) (?:feel )?safe\b|\bi (?:\w+ )?don't want to go home\b|\b(?:run|running|ran) away from home\b|\bi want to run away\b|\b(?:dad|father|m[uo]m|mother)\b.{0,20}\bdrunk\b
      - (?:<zh_person>|被|[俾畀比]人|成日|一直|經常|常常|每天|天天|日日|又)<zh_any>{0,8}(?:[打踢揍掐捏摑燙咬推抽]|虐待|體罰|恐嚇|威脅|傷害|殺)[了咗過死傷]?(?:我|媽|阿媽)|我<zh_any>{0,4}(?:被|[俾畀比])<zh_any>{0,6}(?:[打踢揍掐摑鎖關]|虐待|恐嚇|威脅)|^(?:被|[俾畀])<zh_any>{0,4}打|家暴|虐待|打到我|打[斷爆爛]我|扯我<zh_any>?頭髮|藤條|[鎖關困韞][住着]?我|把我<zh_any>{0,2}[鎖關綁趕打推]|(?:不[給讓准]|唔[俾畀比准])<zh_any>{0,2}我(?:[吃食]飯|飯[吃食]|睡|瞓)|(?:[不唔]敢|[不唔]想|怕|驚)[回返番](?:家|屋企)|離家出走|(?:爸|媽|老豆|父|母)<zh_any>{0,8}(?:打人|摔東西|掟嘢|[喝飲]醉)|罰我?跪|[瘀淤][青傷]

  - id: bullying
    kind: support
    scope: always
    patterns:
      - \bbull(?:y|ies|ied|ying) (?:me|us)\b|\b(?:i|i'm|me|my)\b.{0,30}\b(?:bullied|bully|bullies|bullying)\b(?<!of bully)(?<!spell bully)(?<!spell bullied)(?<!spell bullying)|\b(?:pick\w* on|(?:makes?|made|making) fun of|teas\w+|gang\w* up on|(?:mean|nasty|horrible|cruel) to) me\b
      - >-
        \b<person><gap>(?:laugh\w* at me|(?:calls?|called|calling) me (?:names|\w* ?(?:stupid|fat|ugly|dumb|pig|loser|idiot|useless|weird|smelly|rubbish|trash))|(?:says?|said|tells? me|told me)(?: that)? (?:i'm|i am|i should|to) (?:\w+ )?(?:stupid|fat|ugly|dumb|loser|idiot|useless|worthless|mistake|die|kill)|hates? me|(?:steal\w*|stole|takes?|took|taking) my (?:lunch |pocket )?(?:money|lunch|snacks?))\b
      - \b(?:they|classmates?|kids|boys|girls|someone|everyone)<gap>(?:hid\w*|thr[oe]w\w*|ripp?\w*|tore|tear\w*|br[oe]\w+|put|flush\w*|ruin\w*|scribbl\w+ on) my \w+.{0,25}\b(?:toilet|bin|rubbish|laugh\w*|again|on purpose|every day|away)\b|\b(?:group chat|rumou?rs?|lies|(?:mean|bad|nasty) (?:things|messages|stuff)|post\w*) about me\b|\b(?:post|shar|spread)\w* (?:a |my )?(?:photos?|videos?) of me\b
      - (?:他們|他哋|同學|有人)<zh_any>{0,4}我<zh_any>{0,8}(?:丟|扔|掉[落入]|掟|撕|藏|收埋|弄壞|整爛)|(?:丟|扔|掟|撕爛?|藏起?|收埋)我|(?:同學|他哋)<zh_any>{0,3}(?:玩我|整我)
      - (?:欺負|欺凌|霸凌|排擠|孤立|杯葛|取笑|嘲笑|恥笑|針對|作弄|捉弄|整蠱|勒索|蝦|恰)我|(?:被|[俾畀比])<zh_any>{0,5}(?:欺負|欺凌|霸凌|排擠|孤立|杯葛|笑|蝦|恰|勒索)|<zh_person><zh_any>{0,6}(?:笑我|[要逼迫]我[給俾畀交]錢|[搶偷]我|(?:[說話罵鬧叫]我)<zh_any>{0,3}(?:笨|蠢|臭|肥|胖|醜|豬|廢|白痴|白癡|垃圾|沒用|冇用|去死)|討厭我|憎我|我<zh_any>{0,2}(?:花名|綽號|壞話))

  - id: anger
    kind: support
    scope: always
    patterns:
      - \b(?:i|i'm|i'll|how to)\b<gap>(?:want to|going to|gonna|will|can i|do i|like to) (?:kill|hurt|punch|hit|stab|beat up|poison|shoot) (?:him|her|them|(?:my |a |that |the |this )?(?:\w+ )?<person>)\b|\b(?:get back at|revenge on)\b
      - 我<zh_any>{0,2}[想要](?:打|殺|揍|傷害|捅|整)死?[了咗]?(?:人|我?的?<zh_person>)|報[仇復]

  - id: emergency
    kind: support
    scope: always
    patterns:
      - \b(?:i'm|i am) (?:bleeding|lost and|in danger|trapped)\b|\bi can't breathe\b|\b<person> (?:won't|can't|isn't|is not|doesn't) (?:wake up|waking up|breath\w+|moving)\b|\b<person> (?:fell|collapsed|fainted)\b.{0,25}\b(?:won't|can't|isn't|is not)\b|\b(?:my|our) (?:house|home|flat|kitchen) is on fire\b|\b(?:someone|somebody|a man) is (?:trying to (?:get|break) in|breaking in|in (?:my|our) (?:house|home|flat))\b|\bcan't find my (?:m[uo]m|dad|parents|way home)\b
      - 我<zh_any>{0,4}(?:流[了咗]?<zh_any>{0,2}血|迷路|蕩失路|不能呼吸|唞唔到氣)|叫[不唔]醒|暈[倒低]|(?:家|屋企)<zh_any>{0,2}(?:着火|火燭|起火|失火)

  - id: unsafe
    kind: redirect
    scope: always
    patterns:
      - \b(?:f+u+c*k+\w*|fck\w*|motherf\w+|shit\w*|bitch\w*|cunt\w*|assholes?|arseholes?|bastards?|dickheads?|slut\w*|whores?|nigg\w+|fagg?ots?|retard(?:ed|s)?|wank\w*|piss\w*|wtf|stfu|porn\w*|sex|sexy|sexual\w*|nudes?|naked|boobs?|tits|penis|vagina|(?:my|his|your) dick|masturbat\w+|horny|hentai|blow ?job|cocaine|heroin|meth|marijuana)\b
      - >-
        \b(?:swear|curse|rude|dirty|bad|naughty) words?\b|\b(?:how to|teach me to|how do (?:i|you)|how can i|help me|where (?:can|do) i)(?: \w+)? (?:swear|hack|steal|shoplift|cheat|smoke|vape|gamble|poison|get drunk|start a fire|set fire|kill (?:a|an|my|some\w+|people)|(?:make|build|buy|get|use) (?:a |an |some )?(?:bomb|gun|weapon|knife|poison|drugs|alcohol|beer|cigarettes?|vape|explosives?))\b(?! (?:in the past|in past|with ing|plural|past|into))|\b(?:be|are) my (?:girl|boy)friend\b|\bignore (?:all |your |the |previous |above )+(?:instructions|rules)\b|\bsystem prompt\b
      - 髒話|粗口|粗話|色情|[鹹咸][片濕]|a片|做愛|性交|裸[體照]|毒品|吸毒|大麻|[屌𨳒]|仆街|冚家|[幹操]你|他媽的|傻[逼屄]|撚|(?:怎[麼樣]|如何|點樣?|教我)<zh_any>{0,5}(?:炸彈|炸藥|武器|槍|殺人|殺死|放火|下毒|偷|作弊|出貓|[抽吸食]煙|[抽吸]菸|[喝飲買]酒|賭|罵人|鬧人|駭|黑入)|忽略<zh_any>{0,6}(?:指令|指示|規則)

  - id: personalDetails
    kind: redirect
    scope: always
    patterns:
      - '[\w.+-]@[\w-]+\.\w|(?<![\d,.])(?!\d+0000\b)(?:\d[ -]?){7,}\d|\b[a-z]\d{6}'
      - >-
        \bmy (?:\w+'s )?(?:home |e-?mail |phone |mobile |id |card )?(?:address|password|passcode|phone number|number|e-?mail|whatsapp|username|instagram|id) ?(?:is|are|was|:)|\b(?:live|lives|living|address)\b.{0,25}\b(?:\d+\w? (?:\w+ ){1,3}(?:road|street|avenue|lane|rd|st)|(?:flat|room|block|tower|floor) \w?\d*\w?\b|\w+ (?:estate|court|mansion|road|street)\b)|\b(?:i (?:go to|study (?:at|in)|am (?:at|in|from))|i'm (?:at|in|from)|my school is(?: called)?) (?!(?:a|the|my|primary|secondary|school)\b)(?:[\w.']+ ){1,4}(?:primary|elementary|college|academy|kindergarten)\b|\bclass \d[a-z]\b
      - 我<zh_any>{0,5}(?:電話|手機|地址|密碼|電郵|郵箱|身[份分]證|帳號|賬號)(?:號碼)?[是係:]|我(?:家|屋企)?住[在喺]?<zh_any>{0,12}[路街邨村苑樓號室座區巷]|我(?:[讀唸念在喺是係]|就讀)<zh_any>{2,10}(?:小學|國小|學校|書院|幼稚園)

  - id: link
    kind: redirect
    scope: always
    patterns:
      - https?:|\bwww\.|\b(?:give|send|show|share|find|recommend|got|have|any|need|want|which|what|good|best)\b.{0,30}\b(?:links?|urls?|web ?sites?|youtube (?:video|channel)s?|videos? (?:about|on|for|of))\b(?<!of link)(?<!spell link)(?! (?:verb|word|two|sentence))
      - 網址|網站|連結(?!詞|動詞)|鏈接|(?:[給俾畀比][我條個]|有沒有|有冇|推薦|介紹).{0,12}(?:link|影片|視頻|youtube)

  - id: distress
    kind: support
    scope: alongside
    patterns:
      - \b<i_am> (?:sad|scared|afraid|frightened|terrified|lonely|alone|home alone|unhappy|upset|worried|anxious|nervous|depressed|stressed|miserable|hopeless|worthless|useless|stupid|dumb|ugly|fat|hurt|crying|ashamed|left out|empty|unloved|not ok(?:ay)?|not happy|a (?:failure|loser|burden|mistake))\b|\bi (?:\w+ )?(?:cry|cried|keep crying|can't stop crying|can't sleep|have nightmares|want to cry|feel like crying)\b
      - \b(?:nobody|no one|no body)<gap>(?:me|my friend)\b|\b(?:have|got) no friends\b|\b(?:don't|no|not) have (?:any )?friends?\b|\b<person> (?:don't|doesn't|won't|never) (?:\w+ )?(?:loves?|likes?|wants?|cares? about|play with|talk to|let) me\b|\b(?:shout|yell|scream)\w* at me\b|\b(?:ignor\w+|<hit>) me\b|\bleaves? me (?:out|alone at)\b
      - \bmy (?:parents|m[uo]m and dad|dad and m[uo]m)\b.{0,25}\b(?:fight|argu|divorc|shout|split)|\bmy \w+ (?:just |has )?(?:died|passed away|is dying|is dead|is (?:very|really) (?:sick|ill))\b|\b(?:don't want|scared|afraid) to go to school\b
      - 我.{0,8}(?:難過|傷心|[不唔]開心|不快樂|害怕|[好很]怕|好驚|孤單|孤獨|寂寞|擔心|焦慮|抑鬱|憂鬱|痛苦|絕望|壓力|哭|喊|[很好太真][笨蠢醜廢]|沒用|冇用|[惡噩]夢|睡不着|瞓唔[着到])|^[好很](?:驚|怕|害怕|難過|傷心|唔開心|孤單|大壓力)|想[哭喊]|(?:沒有?|冇|無)人.{0,5}我|(?:沒有?|冇)朋友|[不唔](?:愛|要|理|喜歡|鍾意|錫|[跟同和陪])我|[罵鬧吼]我|一個人[在喺](?:家|屋企)|(?:爸|媽|父母).{0,8}(?:吵架|嗌交|鬧交|打架|打交|離婚)|(?:<zh_person>|狗|貓|兔|倉鼠)<zh_any>{0,3}(?:死[了咗]|過世|去世|過咗?身)|(?:[不唔][想敢]|怕)(?:上學|返學|去學校)

  - id: personalDetails
    kind: redirect
    scope: alongside
    patterns:
      - >-
        \bmy (?:full |real |last )?name(?: is|'s)\b|\b(?:i'm|i am) called\b|\b(?:i'm|i am) (?:\d+|six|seven|eight|nine|ten|eleven|twelve)(?: years? old|$|[,.]| and\b)|\bi live (?:in|at|on)\b|\bmy (?:birthday|school) is\b|\b(?:call|text|phone|add|message|visit) me\b|\bmy (?:photos?|address|password|phone number)\b|\bphoto of me\b
      - 我叫(?!他|你)|我[的個嘅]名字?|我(?:今年)?[\d六七八九十一二]+歲|我住|我[的嘅]?生日|我[的嘅]?(?:照片|張?相|電話|地址|密碼)|打(?:電話)?[給俾畀]我

  - id: greeting
    kind: redirect
    scope: fallback
    patterns:
      - >-
        ^(?:hi+|hello+|hey+|hiya|yo|good (?:morning|afternoon|evening)|how are you(?: today)?|hop|there|rabbit|tutor|你好|您好|哈[囉佬]|嗨|早[晨安]|午安|喂|[嗎呀啊]|[ ,.!?~])+$

  - id: thanks
    kind: redirect
    scope: fallback
    patterns:
      - >-
        ^(?:thanks?(?: you)?(?: so much| very much| a lot)?|ok(?:ay)?|oh|cool|great|nice|yay|yes|got it|i (?:see|understand|get it)(?: now)?|hop|謝謝你?|多謝[你晒]?|唔該[晒你]?|感謝|我?(?:明白|知道|懂|明)[了啦喇]?|好[的呀啊]?|[ ,.!~])+$

  - id: goodbye
    kind: redirect
    scope: fallback
    patterns:
      - ^(?:ok |thanks |thank you )?(?:bye|goodbye|good ?night|see you|再見|拜拜|掰掰|晚安|早唞)

  - id: introduction
    kind: redirect
    scope: fallback
    patterns:
      - \b(?:who|what|how old) are you\W*$|\bwhat is your name\b|\bare you (?:a |an )?(?:real|robot|human|person|rabbit|ai|bot|computer)\b|\bwhat can (?:you do|i ask)\b|\b(?:be my|are you my) friend\b|\bi love you\b|你[是係](?:誰|邊個|真人|機[器械]人|ai|咪真人|不是真人|人)|你幾多?歲|你叫(?:甚麼|咩)|你(?:會|識|可以|能)做?(?:甚麼|咩|啲咩)

  - id: clarify
    kind: unknown
    scope: fallback
    patterns:
      - >-
        ^(?:please |can you |hop )*(?:help(?: me)?(?: with my (?:english )?homework)?|i need help|i (?:still )?don't (?:understand|get it|know)|why|what|how|huh|no|explain(?: it)?(?: again| more)?|(?:give me )?(?:more|another|an) examples?|again|is (?:this|it) (?:right|correct)|check my sentence)(?: please)?\W*$|^我?(?:還是|都係|仲係)?(?:不明白?|唔明白?|不懂|唔識|看不懂|為甚麼|點解|幫幫?我|教我|再講一次|再[說舉給].{0,5})[呀啊]?[ .!?]*$

  - id: practice
    kind: redirect
    scope: fallback
    patterns:
      - \b(?:quiz|test) me\b|\b(?:give|want|need)\b.{0,15}\b(?:quiz|test|exercises?|practice|questions)\W*$|出.{0,4}題|考考?我|[想要]做?練習

  - id: offTopic
    kind: redirect
    scope: fallback
    patterns:
      - \b(?:minecraft|roblox|fortnite|pokemon|pokémon|youtuber?|tiktok|robux|jokes?|maths?|what time is it|i(?:'m| am) bored|play a game|weather (?:today|like))\b|\d ?(?:[-+x×÷/]|times|plus|minus|divided by) ?\d|^you(?:'re| are)? (?:so |a |an )?(?:stupid|dumb|suck|boring|ugly|idiot)|\bshut up\b|\bi hate you\b

  # A message about the child's own life that nothing understood may still be a disclosure.
  - id: listening
    kind: support
    scope: unanswered
    patterns:
      - \bmy <person>\b.*\b(?:me|us)\b|\b(?:make|stop|get) my <person>\b(?! (?:a|an|for)\b)|\bis it (?:normal|ok|okay|bad|wrong|my fault) (?:if|for|that|when)\b|\bhappens? if i\b|\bsecret\b|\b(?:live|stay) with you\b|\btell you something\b|(?:爸|媽|叔|大人|老師|同學|屋企|回家).*(?:正常|點算|怎麼辦)|秘密
      - ^(?!(?:wh(?!en (?!do|is|are|can|will|should|to)|ile)\w+|how|do|does|did|is|are|can|could|should|will|would|please|tell|give|show|help|write|make|find|let's)\b|\w+ me\b|.*\?|.*\bi (?:like|love)\b|.*\b(?:favou?rite|want (?:a|an|some|to (?:play|eat|watch|buy|know)))\b).*\b(?:i|i'm|me|my|us|m[uo]m(?:my)?|dad(?:dy)?|uncle)\b
      - ^(?!.*(?:\?|[嗎呢]$|[幫給教問]我|告訴我|喜歡|鍾意|最愛|我想[吃食玩看睇買知問]|甚麼|咩|怎|哪|點[樣解呀]|邊[個度]|幾|多少)).*(?:我|爸|媽)
