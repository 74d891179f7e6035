- id: nouns
  question:
    en: What is a noun?
    zh: 甚麼是名詞？
  phrasings:
    - noun
    - naming word
    - 名詞係咩
  answer:
    en: A **noun** is a naming word for a person, animal, place, thing or idea.
    zh: '**名詞**（noun）是人、動物、地方、東西或想法的名稱。'
  examples:
    - The **girl** took her **dog** to the **park**.
  related: [plurals, countable, proper-nouns]

- id: proper-nouns
  question:
    en: What is a proper noun?
    zh: 甚麼是專有名詞？
  phrasings:
    - proper noun
    - common noun
    - 普通名詞
  answer:
    en: A **proper noun** is the special name of one person, place or day, and starts with a capital
      letter. A **common noun** is a general word.
    zh: '**專有名詞**是某個人、地方或日子獨有的名稱，第一個字母要大寫。**普通名詞**是一般的名稱。'
  examples:
    - city → **Hong Kong**
    - day → **Friday**
  related: [nouns, capital-letters, no-article]

- id: collective-nouns
  question:
    en: What is a collective noun?
    zh: 甚麼是集合名詞？
  phrasings:
    - collective noun
    - group noun
    - 集體名詞
  answer:
    en: A **collective noun** names a **group** of people, animals or things.
    zh: '**集合名詞**是**一群**人、動物或東西的名稱。'
  examples:
    - a **team** of players
    - a **flock** of birds
    - a **bunch** of grapes
  related: [group-nouns, measure-words, nouns]

- id: plurals
  question:
    en: How do I make a noun plural?
    zh: 名詞怎樣變成複數？
  phrasings:
    - plural
    - singular
    - singular or plural
    - plural rules
    - noun add s
    - noun add es
    - plural s or es
    - 眾數
    - 單數同複數
  answer:
    en: '**Singular** is one and **plural** is more than one. Most nouns add **-s**. After s, x, ch
      or sh, add **-es**. After a consonant + y, change y to **-ies**.'
    zh: '**單數**是一個，**複數**是多於一個。大部分名詞加 **-s**；s、x、ch、sh 結尾加 **-es**；「子音 + y」結尾把 y 改成 **-ies**。'
  examples:
    - cat → **cats**
    - box → **boxes**
    - city → **cities**
  related: [irregular-plurals, countable, f-plurals]

- id: irregular-plurals
  question:
    en: Which plurals are irregular?
    zh: 哪些名詞的複數是不規則的？
  phrasings:
    - irregular plurals
    - irregular nouns
    - special plurals
    - 不規則名詞
  answer:
    en: Some nouns do not add -s. They change in their own way, so learn them by heart.
    zh: 有些名詞的複數不加 -s，而是有自己的變法，要記熟。
  examples:
    - child → **children**
    - man → **men**
    - tooth → **teeth**
    - mouse → **mice**
  related: [plurals, unchanged-plurals, people-are]

- id: unchanged-plurals
  question:
    en: Which nouns stay the same in the plural?
    zh: 哪些名詞的單數和複數一樣？
  phrasings:
    - same singular and plural
    - plurals that do not change
    - 單複數同形
  answer:
    en: '**Sheep, deer** and usually **fish** look the same for one or many.'
    zh: '**sheep、deer** 的單數和複數一樣，**fish** 通常也不變。'
  examples:
    - one **sheep**, ten **sheep**
  related: [irregular-plurals, plurals, countable]

- id: f-plurals
  question:
    en: When does f change to ves?
    zh: 甚麼時候把 f 變成 ves？
  phrasings:
    - ves
    - f to ves
    - plural of words ending in f
    - fe plural
    - f 結尾的複數
  answer:
    en: Many nouns that end in **f** or **fe** change it to **-ves**. A few just add -s, like roofs
      and giraffes.
    zh: 很多以 **f** 或 **fe** 結尾的名詞，複數要改成 **-ves**。也有些只加 -s，例如 roofs、giraffes。
  examples:
    - leaf → **leaves**
    - wife → **wives**
  related: [plurals, o-plurals, irregular-plurals]

- id: o-plurals
  question:
    en: How do I make the plural of a word ending in o?
    zh: o 結尾的名詞怎樣變複數？
  phrasings:
    - oes or os
    - plural ending in o
    - o 結尾加 s 定 es
  answer:
    en: 'Some add **-es**: tomatoes, potatoes, heroes. Many just add **-s**: photos, pianos, zoos.'
    zh: 有些加 **-es**：tomatoes、potatoes、heroes。很多只加 **-s**：photos、pianos、zoos。
  examples:
    - two **tomatoes** and three **photos**
  related: [plurals, f-plurals, irregular-plurals]

- id: pair-nouns
  question:
    en: Why are 'trousers' and 'scissors' plural?
    zh: 為甚麼 trousers 和 scissors 是複數？
  phrasings:
    - trousers is or are
    - scissors is or are
    - glasses is or are
    - jeans
    - pants
    - shorts
    - a pair of
  answer:
    en: 'Some things with **two matching parts** are plural: trousers, jeans, shorts, glasses, scissors.
      To count them, say **a pair of**.'
    zh: 有些東西由兩個相同的部分組成，要用複數，例如 trousers、jeans、shorts、glasses、scissors。數的時候用 **a pair of**。
  examples:
    - My jeans **are** blue.
    - I have **a pair of** scissors.
  related: [plurals, measure-words, am-is-are]

- id: countable
  question:
    en: What are countable and uncountable nouns?
    zh: 甚麼是可數和不可數名詞？
  phrasings:
    - countable
    - uncountable
    - countable or uncountable
    - nouns you cannot count
    - 數得唔數得
    - 不可數名詞有哪些
  answer:
    en: "You can count **countable** nouns: one egg, two eggs. You can't count **uncountable** nouns,\
      \ like water, rice, money and homework. They take no \"a\" and no -s, and go with **is**."
    zh: '**可數名詞**可以逐個數：one egg、two eggs。**不可數名詞**不能逐個數，例如 water、rice、money、homework，不加 a 也不加 -s，配
      **is**。'
  examples:
    - I have two **apples** and some **water**.
  related: [much-many, measure-words, some-any]

- id: measure-words
  question:
    en: How do I count things like water and bread?
    zh: 不可數名詞要怎樣數？
  phrasings:
    - a piece of
    - a glass of
    - a cup of
    - a bottle of
    - a slice of
    - a bowl of
    - measure words
    - 量詞
    - 單位詞
  answer:
    en: Count the **container** or the **piece**. The -s goes on that word.
    zh: 數**容器**或**單位**就可以了，-s 要加在單位上。
  examples:
    - a **glass** of water
    - two **slices** of bread
    - three **bowls** of rice
  related: [countable, much-many, pair-nouns]

- id: a-an
  question:
    en: A or an?
    zh: a 還是 an？
  phrasings:
    - an
    - a
    - articles
    - a an the
    - a 同 an 點分
    - 冠詞
    - an before vowel
    - vowel after an
  answer:
    en: Listen to the **first sound** of the next word. Use **an** before a **vowel** sound and **a**
      before a **consonant** sound. Both mean "one"; use **the** when we know which one.
    zh: 聽聽後面那個字的**第一個音**：**母音**（元音）用 **an**，**子音**（輔音）用 **a**。兩個都是「一個」；大家都知道是哪一個時就用 **the**。
  examples:
    - '**an** egg, **an** hour'
    - '**a** book, **a** uniform'
  related: [a-the, silent-h, vowels]

- id: silent-h
  question:
    en: Why do some words break the a/an rule?
    zh: 為甚麼有些字不跟 a、an 的規則？
  phrasings:
    - silent h
    - a an exceptions
    - a an special words
    - a an 例外
    - an umbrella a unicorn
  answer:
    en: The rule for a and an is about the **sound**, not the letter. The h in "hour" is silent,
      so it starts with a vowel sound. "Uniform" starts with a "y" sound.
    zh: 用 a 還是 an，看的是**發音**，不是字母。hour 的 h 不發音，所以是母音開頭；uniform 的第一個音像 y，是子音。
  examples:
    - '**an** hour, **an** honest boy'
    - '**a** uniform, **a** university'
  related: [a-an, vowels, a-the]

- id: a-the
  question:
    en: When do I use 'the'?
    zh: 甚麼時候用 the？
  phrasings:
    - the
    - a or the
    - definite article
    - a 同 the 點分
    - an or the
  answer:
    en: 'Use **a / an** for any one, or the first time you mention it. Use **the** when we **know
      which** one: you have already mentioned it, or there is only one.'
    zh: 第一次提到，或者指任何一個，用 **a / an**。大家都**知道是哪一個**（特定的、已經提過的，或者獨一無二的），就用 **the**。
  examples:
    - I saw **a** cat. **The** cat was black.
    - '**The** moon is bright.'
  related: [a-an, no-article, superlatives]

- id: no-article
  question:
    en: When do I leave out 'the'?
    zh: 甚麼時候不用加 the？
  phrasings:
    - no article
    - zero article
    - without the
    - go to school or go to the school
    - 唔使加 the
    - 零冠詞
  answer:
    en: Usually leave out "the" before people's names, meals, sports, school subjects and things in
      general. We also say **go to school** and **go to bed**.
    zh: 人名、三餐、運動、科目，還有泛指一類東西時，通常不加 the。**go to school** 和 **go to bed** 也不用加。
  examples:
    - I like **cats**.
    - We have **lunch** at school.
  related: [a-the, a-an, play-the]

- id: play-the
  question:
    en: Why 'play the piano' but 'play football'?
    zh: 為甚麼 play the piano 有 the，play football 卻沒有？
  phrasings:
    - play the piano
    - play piano
    - play the football
    - the with instruments
    - the with sports
    - 樂器前面加 the
    - 運動前面加 the
  answer:
    en: We usually put **the** before a musical instrument, but not before a sport or game.
    zh: 樂器前面通常加 **the**，球類運動和遊戲前面不加。
  examples:
    - I play **the violin**.
    - I play **basketball**.
  related: [no-article, a-the, play-go-do]

- id: much-many
  question:
    en: Much or many?
    zh: much 和 many 有甚麼分別？
  phrasings:
    - much
    - many
    - how much or how many
    - how much
    - how many
    - much 同 many 點分
  answer:
    en: Use **many** with things you can count. Use **much** with things you can't count (uncountable).
      It is the same for **how many** and **how much**. "How much" also asks the price.
    zh: '**many** 配可數名詞的複數，**much** 配不可數名詞。**how many** 和 **how much** 也一樣；how much 還可以問價錢。'
  examples:
    - How **many** eggs do we need?
    - How **much** milk do we need?
  related: [countable, few-little, a-lot-of]

- id: a-lot-of
  question:
    en: How do I use 'a lot of'?
    zh: a lot of 怎樣用？
  phrasings:
    - a lot of
    - lots of
    - a lot
    - alot
    - plenty of
    - a lot of or many
  answer:
    en: '**A lot of** and **lots of** mean the same. They work with both countable and uncountable
      nouns. "A lot" is always two words.'
    zh: '**a lot of** 和 **lots of** 都是「很多」，可數和不可數名詞都可以用。a lot 一定要分開兩個字寫。'
  examples:
    - I have **a lot of** books.
    - We drink **lots of** water.
  related: [much-many, few-little, countable]

- id: few-little
  question:
    en: A few or a little?
    zh: a few 和 a little 有甚麼分別？
  phrasings:
    - few
    - little
    - few or a few
    - little or a little
    - few 同 little 點分
  answer:
    en: Use **a few** with countable nouns and **a little** with uncountable nouns. Both mean "some".
      Without "a", they mean "almost none".
    zh: '**a few** 配可數名詞，**a little** 配不可數名詞，都是「一些」。沒有 a 的 few 和 little 是「幾乎沒有」。'
  examples:
    - I have **a few** sweets.
    - I have **a little** juice.
  related: [much-many, fewer-less, countable]

- id: fewer-less
  question:
    en: Fewer or less?
    zh: fewer 和 less 有甚麼分別？
  phrasings:
    - fewer
    - less
    - fewer 同 less 點分
  answer:
    en: Use **fewer** with things you can count, and **less** with things you can't count.
    zh: '**fewer** 配可數名詞，**less** 配不可數名詞，都是「較少」。'
  examples:
    - Eat **fewer** sweets and **less** sugar.
  related: [few-little, countable, comparatives]

- id: some-any
  question:
    en: Some or any?
    zh: some 和 any 有甚麼分別？
  phrasings:
    - some
    - any
    - some in questions
    - some 同 any 點分
  answer:
    en: Use **some** in positive sentences. Use **any** in **negatives** and most **questions**. When
      you offer or ask for something, use some.
    zh: 肯定句用 **some**；**否定句**和大部分**問句**用 **any**。請人吃東西或提出請求時，問句也用 some。
  examples:
    - I have **some** stickers.
    - I don't have **any** glue.
    - Would you like **some** tea?
  related: [someone-anyone, countable, much-many]

- id: someone-anyone
  question:
    en: Someone or anyone?
    zh: someone 和 anyone 有甚麼分別？
  phrasings:
    - something or anything
    - somebody or anybody
    - someone
    - anyone
    - something
    - anything
    - nobody
    - nothing
    - indefinite pronouns
    - 不定代名詞
  answer:
    en: Use **someone** and **something** in positive sentences. Use **anyone** and **anything** in
      negatives and most questions. **Nobody** and **nothing** are already negative.
    zh: 肯定句用 **someone**、**something**；否定句和大部分問句用 **anyone**、**anything**。**nobody** 和 **nothing**
      本身已經是否定。
  examples:
    - '**Someone** is at the door.'
    - I can't see **anyone**.
  related: [some-any, everyone-is, double-negatives]

- id: each-every
  question:
    en: Each or every?
    zh: each 和 every 有甚麼分別？
  phrasings:
    - each
    - every
    - every or all
    - each is or are
    - every singular or plural
    - each 同 every 點分
  answer:
    en: '**Each** looks at things one by one. **Every** looks at the whole group. Both take a **singular**
      noun and verb. **All** takes a plural.'
    zh: '**each** 着重逐一個，**every** 着重全部；兩個都配**單數**名詞和動詞。**all** 配複數。'
  examples:
    - '**Each** child **has** a hat.'
    - '**All** the children **have** hats.'
  related: [everyone-is, both-either-neither, third-person-s]

- id: both-either-neither
  question:
    en: Both, either or neither?
    zh: both、either 和 neither 有甚麼分別？
  phrasings:
    - both
    - either
    - neither
    - either or neither
    - neither nor
    - both is or are
  answer:
    en: They are all about **two** things. **Both** means the two together, **either** means one or
      the other, and **neither** means not one and not the other.
    zh: 它們都說**兩樣**東西：**both** 是「兩個都」，**either** 是「其中一個」，**neither** 是「兩個都不」。
  examples:
    - '**Both** cats are black.'
    - You can have **either** tea or milk.
    - '**Neither** bag is mine.'
  related: [each-every, too-either, and-subject]

- id: another-other
  question:
    en: Another or other?
    zh: another 和 other 有甚麼分別？
  phrasings:
    - another
    - other
    - others
    - the other
    - another 同 other 點分
  answer:
    en: '**Another** means "one more" and goes with a singular noun. **Other** goes with plural
      and uncountable nouns. **The other** is the last one left. **Others** stands alone.'
    zh: '**another** 是「另一個」，配單數名詞；**other** 配複數或不可數名詞。**the other** 是剩下的那一個；**others** 後面不加名詞。'
  examples:
    - Can I have **another** biscuit?
    - One sock is here. Where is **the other**?
  related: [each-every, one-ones, plurals]

- id: possessive-s
  question:
    en: How do I use an apostrophe to show who owns something?
    zh: 怎樣用撇號表示「誰的」？
  phrasings:
    - apostrophe
    - apostrophe s
    - possessive s
    - "'s or s'"
    - possessive noun
    - 名詞所有格
    - 撇號
  answer:
    en: Add **'s** to the owner. If the owner is a plural that already ends in s, add only the **apostrophe**.
    zh: 在擁有者後面加 **'s**。如果是以 s 結尾的複數，只加**撇號**（'）。
  examples:
    - "**Mia's** bag"
    - the **girls'** bags
    - the **children's** toys
  related: [possessive-pronouns, its-its, apostrophe-s-verb]

- id: ordinals
  question:
    en: What are ordinal numbers?
    zh: 甚麼是序數？
  phrasings:
    - ordinal numbers
    - first second third
    - 1st 2nd 3rd
    - st nd rd th
    - write the date
    - 日期點寫
  answer:
    en: '**Ordinal numbers** show order, and we use them for dates. After **first, second** and **third**,
      most end in **-th**. Watch the spelling of fifth, ninth and twelfth.'
    zh: '**序數**表示「第幾」，日期也用序數。**first、second、third** 之後，大部分以 **-th** 結尾。小心 fifth、ninth、twelfth 的拼法。'
  examples:
    - My birthday is on the **third** of May.
  related: [time-prepositions, telling-time, plurals]
