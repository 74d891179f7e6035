- id: parts-of-speech
  question:
    en: What are the parts of speech?
    zh: 英文有哪些詞性？
  phrasings:
    - parts of speech
    - word classes
    - types of words
    - noun verb adjective
    - noun or verb
    - 詞類
  answer:
    en: Words have different jobs. **Nouns** name, **verbs** do, **adjectives** describe nouns and
      **adverbs** tell how. **Pronouns** replace nouns, **prepositions** tell where or when, and **conjunctions**
      join.
    zh: 每個字都有自己的工作：**名詞**是名稱，**動詞**是動作，**形容詞**形容名詞，**副詞**形容動作，**代名詞**代替名詞，**介詞**說位置或時間，**連接詞**把句子連起來。
  examples:
    - The **little** (adjective) **rabbit** (noun) **hops** (verb) **quickly** (adverb).
  related: [nouns, verbs, adjectives]

- id: verbs
  question:
    en: What is a verb?
    zh: 甚麼是動詞？
  phrasings:
    - verb
    - find the verb
    - 動詞係咩
    - action verb
    - doing verb
  answer:
    en: A **verb** tells what someone **does** (run, eat, think) or **is** (am, is, are). Every sentence
      needs one, and it changes to show the tense.
    zh: '**動詞**（verb）說出某人**做**甚麼（run、eat、think），或者**是**甚麼（am、is、are）。每個句子都要有動詞，它會跟着時態改變。'
  examples:
    - Rabbits **jump**.
    - I **am** happy.
  related: [helping-verbs, what-is-tense, verb-forms]

- id: adjectives
  question:
    en: What is an adjective?
    zh: 甚麼是形容詞？
  phrasings:
    - adjective
    - describing word
    - position of adjective
    - 形容詞放邊度
  answer:
    en: An **adjective** describes a noun. It goes **before the noun**, or **after am, is or are**.
      It never adds -s for plurals.
    zh: '**形容詞**（adjective）用來形容名詞，放在**名詞前面**，或者 **am、is、are 後面**。形容詞不用加 -s。'
  examples:
    - I have a **fluffy** rabbit.
    - My rabbit is **fluffy**.
  related: [adverbs, comparatives, adjective-order]

- id: adverbs
  question:
    en: What is an adverb?
    zh: 甚麼是副詞？
  phrasings:
    - adverb
    - ly
    - add ly
    - adjective or adverb
    - slow or slowly
    - quick or quickly
    - adverbs of manner
    - 形容詞變副詞
    - 形容詞同副詞點分
    - words like quickly
  answer:
    en: An adjective describes a noun. An **adverb** tells **how**, when or where something is done.
      Many are an adjective + **-ly** (quick → quickly, happy → happily). **Fast** and **hard**
      stay the same.
    zh: 形容詞形容名詞；**副詞**（adverb）說動作**怎樣**、何時或在哪裏發生。很多副詞是形容詞加 **-ly**（quick → quickly、happy → happily）。**fast** 和 **hard** 不用變。
  examples:
    - The tortoise is **slow**.
    - It walks **slowly**.
  related: [adjectives, good-well, frequency-adverbs]

- id: good-well
  question:
    en: Good or well?
    zh: good 和 well 有甚麼分別？
  phrasings:
    - well
    - adverb of good
    - good 同 well 點分
  answer:
    en: '**Good** is an adjective: it describes a noun. **Well** is an adverb: it tells how you do
      something. "Well" can also mean healthy.'
    zh: '**good** 是形容詞，形容名詞；**well** 是副詞，形容動作。well 也可以解作「身體好」。'
  examples:
    - She is a **good** singer.
    - She sings **well**.
  related: [adverbs, irregular-comparatives, adjectives]

- id: adjective-order
  question:
    en: What order do adjectives go in?
    zh: 幾個形容詞要怎樣排次序？
  phrasings:
    - adjective order
    - order of adjectives
    - two adjectives
    - 形容詞順序
  answer:
    en: The usual order is **opinion, size, age, shape, colour, where it is from, material**.
    zh: 一般的次序是：**看法、大小、新舊、形狀、顏色、來源、物料**。
  examples:
    - a **lovely little brown** rabbit
  related: [adjectives, word-order, comparatives]

- id: ed-ing-adjectives
  question:
    en: Bored or boring?
    zh: bored 和 boring 有甚麼分別？
  phrasings:
    - excited or exciting
    - interested or interesting
    - tired or tiring
    - surprised or surprising
    - ed or ing adjectives
    - ed 同 ing 形容詞
  answer:
    en: The **-ed** word tells how someone **feels**. The **-ing** word describes what **makes** them
      feel that way.
    zh: '**-ed** 形容詞說人的**感受**；**-ing** 形容詞說**令人**有這種感受的事物。'
  examples:
    - The game is **exciting**.
    - I am **excited**.
  related: [adjectives, present-participle, fun-funny]

- id: comparatives
  question:
    en: How do I compare two things?
    zh: 比較級怎樣用？
  phrasings:
    - comparative
    - er or more
    - add er
    - more
    - than
    - comparative rules
    - 比較級的規則
    - 幾時加 er 幾時用 more
  answer:
    en: For a **short** adjective (one syllable), add **-er**. If it ends in consonant + y, use **-ier**.
      For a **long** adjective, put **more** in front. Then add **than**. Never use more and -er together.
    zh: '**短**的形容詞（一個音節）加 **-er**；「子音 + y」結尾改成 **-ier**；**長**的形容詞前面加 **more**。後面用 **than**。more 和
      -er 不能一起用。'
  examples:
    - Ben is **taller than** me.
    - This book is **more interesting than** that one.
  related: [superlatives, irregular-comparatives, as-as]

- id: superlatives
  question:
    en: How do I use superlatives?
    zh: 最高級怎樣用？
  phrasings:
    - superlative
    - est or most
    - add est
    - most
    - comparative or superlative
    - er or est
    - more or most
    - 比較級同最高級點分
  answer:
    en: A comparative (-er, more) compares two. A **superlative** picks the top one of **three or
      more**. Use **the + -est** for short adjectives and **the most** for long ones.
    zh: 比較級（-er、more）比較兩個；**最高級**是在**三個或以上**之中「最……」的。短的形容詞用 **the + -est**，長的用 **the most**。
  examples:
    - Mia is **the tallest** in our class.
    - This is **the most beautiful** shell.
  related: [comparatives, irregular-comparatives, a-the]

- id: irregular-comparatives
  question:
    en: Which comparatives are irregular?
    zh: 哪些比較級是不規則的？
  phrasings:
    - irregular comparatives
    - irregular adjectives
    - better or best
    - worse or worst
    - good better best
    - 不規則形容詞
  answer:
    en: A few words change completely. Use the middle word to compare two things, and the last for
      the top one of all.
    zh: 有幾個字會完全改變。比較兩樣東西用中間的字，說「最……」用最後的字。
  examples:
    - good → **better → best**
    - bad → **worse → worst**
    - many → **more → most**
  related: [comparatives, superlatives, good-well]

- id: as-as
  question:
    en: How do I use 'as … as'?
    zh: as … as 怎樣用？
  phrasings:
    - as as
    - not as as
    - as tall as
    - as big as
    - the same as
    - 同級比較
  answer:
    en: Use **as + adjective + as** when two things are the **same**. The adjective does not change.
    zh: 兩樣東西**一樣**時，用 **as + 形容詞 + as**，形容詞不用變。
  examples:
    - I am **as tall as** my sister.
    - A cat is **not as big as** a tiger.
  related: [comparatives, superlatives, than-then]

- id: too-enough
  question:
    en: Too, very or enough?
    zh: too、very 和 enough 有甚麼分別？
  phrasings:
    - too or very
    - enough
    - too or enough
    - very
    - too
    - too much or too many
    - 太 用 too
  answer:
    en: '**Very** makes a word stronger. **Too** means more than is good. **Enough** means as much
      as you need, and goes after an adjective.'
    zh: '**very** 是「很」；**too** 是「太」，多得不好；**enough** 是「足夠」，放在形容詞後面。'
  examples:
    - The soup is **too** hot to eat.
    - I am tall **enough** to reach it.
  related: [so-such, too-either, adjectives]

- id: so-such
  question:
    en: So or such?
    zh: so 和 such 有甚麼分別？
  phrasings:
    - such
    - so that
    - such a
    - so 同 such 點分
  answer:
    en: Use **so** before an adjective on its own. Use **such** when a noun follows. Add **that**
      to tell the result.
    zh: 後面只有形容詞，用 **so**；後面有名詞，用 **such**。加上 **that** 可以說出結果。
  examples:
    - I was **so** tired that I fell asleep.
    - It is **such** a nice day!
  related: [too-enough, because-so, exclamations]

- id: exclamations
  question:
    en: How do I make an exclamation?
    zh: 感嘆句怎樣寫？
  phrasings:
    - exclamation sentence
    - what a or how
    - exclamatory
    - 感嘆句 what how
  answer:
    en: Use **What** when there is a noun, and **How** with an adjective on its own.
    zh: 有名詞用 **What**，只有形容詞就用 **How**。
  examples:
    - '**What** a big cake!'
    - '**How** lovely!'
  related: [so-such, end-punctuation, adjectives]

- id: compound-words
  question:
    en: What is a compound word?
    zh: 甚麼是複合詞？
  phrasings: [compound, compound noun, 合成詞]
  answer:
    en: A **compound word** is two words joined to make a new one.
    zh: '**複合詞**（compound word）是把兩個字合起來組成的新字。'
  examples:
    - rain + coat → **raincoat**
    - foot + ball → **football**
  related: [prefixes-suffixes, nouns]

- id: prefixes-suffixes
  question:
    en: What are prefixes and suffixes?
    zh: 甚麼是字首和字尾？
  phrasings: [prefix, suffix, 字首, 前綴, 後綴]
  answer:
    en: A **prefix** goes at the start of a word and a **suffix** goes at the end. They change its
      meaning or its job.
    zh: '**字首**（prefix）加在一個字的前面，**字尾**（suffix）加在後面，用來改變它的意思或詞性。'
  examples:
    - happy → **un**happy
    - help → help**ful**
  related: [compound-words, adverbs]
