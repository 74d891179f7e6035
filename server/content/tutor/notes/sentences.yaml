- id: negatives
  question:
    en: How do I make a sentence negative?
    zh: 怎樣把句子變成否定句？
  phrasings:
    - negative
    - negative sentence
    - position of not
    - not
    - no or not
    - present continuous negative
    - present perfect negative
    - 否定句點寫
    - make a sentence negative
  answer:
    en: Put **not** after the first helping verb (am, is, was, have, will, can). If there is none,
      add **don't, doesn't** or **didn't** and use the base verb.
    zh: 把 **not** 放在第一個助動詞或 be 動詞（am、is、was、have、will、can）後面。沒有的話，就加 **don't、doesn't** 或 **didn't**，動詞用原形。
  examples:
    - She **is not** sleeping.
    - She **doesn't like** tea.
  related: [dont-doesnt, did, questions]

- id: questions
  question:
    en: How do I make a question?
    zh: 怎樣把句子變成問句？
  phrasings:
    - question form
    - yes no question
    - present simple question
    - present continuous question
    - present perfect question
    - future simple question
    - 疑問句點寫
    - 一般疑問句
    - make a sentence into a question
    - ask a question
    - 點樣問問題
    - 怎麼問問題
  answer:
    en: Move the first helping verb (am, is, was, have, will, can) in front of the subject. If there
      is none, start with **Do, Does** or **Did** and use the base verb.
    zh: 把第一個助動詞或 be 動詞（am、is、was、have、will、can）搬到主語前面。沒有的話，就用 **Do、Does** 或 **Did** 開頭，動詞用原形。
  examples:
    - She is singing. → **Is she** singing?
    - He likes rice. → **Does he like** rice?
  related: [short-answers, question-words, do-does]

- id: short-answers
  question:
    en: How do I give a short answer?
    zh: 怎樣簡短回答問題？
  phrasings:
    - short answer
    - answer yes no question
    - yes i do
    - yes i am
    - answer do you
    - answer are you
    - answer have you
    - answer did you
    - 簡答
    - 點答 yes no
    - answer does he
    - answer does she
    - answer can you
    - answer is he
  answer:
    en: Answer with the **same helping verb** that starts the question.
    zh: 問句用哪個**助動詞**開頭，就用同一個來回答。
  examples:
    - Do you swim? **Yes, I do. / No, I don't.**
    - Are you ready? **Yes, I am. / No, I'm not.**
    - Have you eaten? **Yes, I have. / No, I haven't.**
    - Did he win? **Yes, he did. / No, he didn't.**
  related: [questions, question-tags, helping-verbs]

- id: question-tags
  question:
    en: What is a question tag?
    zh: 甚麼是附加問句？
  phrasings:
    - question tag
    - tag question
    - isn't it
    - 反意疑問句
    - 附加問句點用
  answer:
    en: A **question tag** is a mini question at the end. A positive sentence takes a negative tag,
      and a negative sentence takes a positive tag. Use the same helping verb, or do, does or did.
    zh: '**附加問句**是句末的小問句。前面肯定，後面就否定；前面否定，後面就肯定。用相同的助動詞，沒有就用 do、does 或 did。'
  examples:
    - It is hot, **isn't it**?
    - You don't like frogs, **do you**?
  related: [short-answers, questions, helping-verbs]

- id: question-words
  question:
    en: What are the question words?
    zh: 疑問詞有哪些？
  phrasings:
    - question words
    - wh words
    - wh questions
    - who what where when why how
    - where or when
    - what or where
    - 特殊疑問句
    - wh 問句
  answer:
    en: '**Who** asks about a person, **what** a thing, **where** a place, **when** a time, **why**
      a reason and **how** a way. The usual order is question word + helping verb + subject + verb.'
    zh: '**who** 問人，**what** 問事物，**where** 問地點，**when** 問時間，**why** 問原因，**how** 問方法。次序通常是：疑問詞 + 助動詞
      + 主語 + 動詞。'
  examples:
    - '**Where** do you live?'
    - '**Why** is she laughing?'
  related: [questions, who-whose, what-which]

- id: who-whose
  question:
    en: Who or whose?
    zh: who 和 whose 有甚麼分別？
  phrasings:
    - whose
    - who's or whose
    - who's
    - who 同 whose 點分
  answer:
    en: "**Who** asks which person. **Whose** asks who something **belongs** to. **Who's** is short\
      \ for \"who is\" or \"who has\"."
    zh: "**who** 是「誰」。**whose** 是「**誰的**」。**who's** 是 who is 或 who has 的縮寫。"
  examples:
    - '**Who** is that boy?'
    - '**Whose** bag is this?'
  related: [question-words, who-whom, possessive-pronouns]

- id: who-whom
  question:
    en: Who or whom?
    zh: who 和 whom 有甚麼分別？
  phrasings:
    - whom
    - who 同 whom 點分
  answer:
    en: '**Who** does the action. **Whom** receives it, or follows a word like "to" or "with". Whom
      is formal, so in everyday English people mostly say who.'
    zh: '**who** 是做動作的人（主語）。**whom** 是接受動作的人（賓語），也用在 to、with 後面。whom 比較正式，日常多數說 who。'
  examples:
    - '**Who** called you?'
    - To **whom** did you write?
  related: [who-whose, relative-clauses, subject-object]

- id: what-which
  question:
    en: What or which?
    zh: what 和 which 有甚麼分別？
  phrasings:
    - what 同 which 點分
    - difference between which and what
  answer:
    en: Use **which** when there are only a few things to choose from. Use **what** when the answer
      could be anything.
    zh: 只有幾個選擇時用 **which**（哪一個）；答案可以是任何東西時用 **what**（甚麼）。
  examples:
    - '**Which** do you want, the red one or the blue one?'
    - '**What** is your favourite food?'
  related: [question-words, who-whose, relative-clauses]

- id: how-long
  tenseIds: [presentPerfect]
  question:
    en: How do I ask 'how long'?
    zh: how long 怎樣用？
  phrasings:
    - how long
    - how long which tense
    - answer how long
    - how long 點答
  answer:
    en: '**How long** asks about a length of time. If it is still going on, use the Present Perfect
      or the Present Perfect Continuous. Answer with **for** or **since**.'
    zh: '**how long** 問「多久」。事情仍在繼續的話，用 Present Perfect（現在完成式）或 Present Perfect Continuous（現在完成進行式），回答時用 **for** 或 **since**。'
  examples:
    - '**How long** have you had your dog? **For** two years.'
  related: [since-for, how-often, present-perfect-continuous]

- id: how-often
  tenseIds: [presentSimple]
  question:
    en: How do I ask 'how often'?
    zh: how often 怎樣用？
  phrasings:
    - how often
    - how often or how long
    - once twice
    - answer how often
    - how often 點答
  answer:
    en: '**How often** asks how many times something happens; "how long" asks how much time it takes.
      Answer with **once, twice** or **three times** a week, or **every day**.'
    zh: '**how often** 問「多久一次」，how long 問「多久」。回答時可以用 **once**（一次）、**twice**（兩次）、**three times** a
      week 或 **every day**。'
  examples:
    - '**How often** do you swim? **Twice a week.**'
  related: [frequency-adverbs, how-long, present-simple]

- id: imperatives
  question:
    en: What is an imperative?
    zh: 甚麼是祈使句？
  phrasings:
    - imperative
    - command sentence
    - giving instructions
    - 命令句
    - 祈使句點寫
  answer:
    en: An **imperative** tells someone what to do. Start with the **base verb**, with no subject.
      For a negative, start with **Don't**. Add "please" to be polite.
    zh: "**祈使句**用來叫人做事。用**動詞原形**開頭，不用主語。叫人不要做，用 **Don't** 開頭。加上 please 更有禮貌。"
  examples:
    - '**Open** your book, please.'
    - "**Don't run**!"
  related: [lets, base-form, negatives]

- id: lets
  question:
    en: How do I use 'let's'?
    zh: let's 怎樣用？
  phrasings:
    - let's
    - let us
    - verb after let's
    - let's or lets
    - suggestions
    - let's 後面加咩
    - after lets
  answer:
    en: "**Let's** is short for \"let us\". Use **let's + base verb** to suggest doing something together."
    zh: "**let's** 是 let us 的縮寫。**let's + 動詞原形**用來提議一起做某件事。"
  examples:
    - "**Let's play** a game!"
  related: [imperatives, make-let, shall]

- id: word-order
  question:
    en: What order do words go in?
    zh: 英文句子的次序是怎樣的？
  phrasings:
    - word order
    - sentence order
    - svo
    - 語序
    - 詞序
    - order of words
    - 句子次序
  answer:
    en: The usual order is **subject + verb + object**, then **place**, then **time**. A time word
      can also go at the very start.
    zh: 英文句子的次序通常是**主語 + 動詞 + 賓語**，然後是**地點**，最後是**時間**。時間也可以放在句首。
  examples:
    - I played football in the park yesterday.
  related: [subject-object, what-is-sentence, adjective-order]

- id: what-is-sentence
  question:
    en: What makes a full sentence?
    zh: 怎樣才是完整的句子？
  phrasings:
    - sentence
    - complete sentence
    - write a sentence
    - clause
    - phrase
    - phrase or sentence
    - 句子是什麼
    - 點作句
    - 子句
    - 句子
  answer:
    en: A **sentence** tells a whole idea. It usually has a **subject** and a **verb**, starts with
      a capital letter and ends with . ? or ! A **clause** is a part with its own verb. A **phrase**
      is just a small group of words.
    zh: '**句子**要說出完整的意思，通常有**主語**和**動詞**，以大寫字母開頭，以 . ? 或 ! 結尾。**子句**是有自己動詞的一部分；**片語**只是一小組字。'
  examples:
    - '**The rabbit jumps.**'
  related: [word-order, subject-object, end-punctuation]

- id: subject-object
  question:
    en: What are the subject and the object?
    zh: 甚麼是主語和賓語？
  phrasings:
    - subject
    - object
    - find the subject
    - subject or object
    - 主詞
    - 受詞
  answer:
    en: The **subject** is who or what **does** the action. The **object** is who or what the action
      is **done to**.
    zh: '**主語**（主詞）是**做**動作的人或東西；**賓語**（受詞）是**接受**動作的人或東西。'
  examples:
    - '**Ben** (subject) kicks **the ball** (object).'
  related: [subject-pronouns, word-order, third-person-s]

- id: passive
  question:
    en: What is the passive voice?
    zh: 甚麼是被動語態？
  phrasings:
    - passive
    - active or passive
    - active voice
    - be + past participle
    - 被動句
    - 主動同被動
  answer:
    en: In the **active**, the subject does the action. In the **passive**, the action is done to
      the subject. Make it with **be + past participle**, and add **by** to say who did it.
    zh: '**主動句**的主語做動作；**被動句**的主語接受動作。句式是 **be 動詞 + 過去分詞**，想說是誰做的就加 **by**。'
  examples:
    - Hop **ate** the carrot.
    - The carrot **was eaten** by Hop.
  related: [past-participle, subject-object, be-verb]

- id: reported-speech
  question:
    en: What is reported speech?
    zh: 甚麼是間接引語？
  phrasings:
    - reported speech
    - indirect speech
    - direct speech
    - 轉述句
    - 直接引語
  answer:
    en: '**Reported speech** tells what someone said, without speech marks. After "said", the tense
      usually moves one step back, and the pronouns change.'
    zh: '**間接引語**是轉述別人的話，不用引號。在 said 後面，時態通常要退後一步，代名詞也要改。'
  examples:
    - Mia said, "I **am** tired."
    - Mia said that she **was** tired.
  related: [say-tell, speech-marks, past-simple]

- id: first-conditional
  tenseIds: [futureSimple]
  question:
    en: Which tense comes after 'if'?
    zh: if 後面要用甚麼時態？
  phrasings:
    - if
    - conditional
    - first conditional
    - zero conditional
    - will after if
    - no will after if
    - if sentence
    - if clause
    - 條件句
    - if 後面唔用 will
  answer:
    en: For something that may really happen, use the **Present Simple** after **if**, and **will**
      in the other part. For things that are always true, use the Present Simple in both parts.
    zh: 說將來可能發生的事，**if** 後面用 **Present Simple**（簡單現在式），另一部分才用 **will**。說一定會這樣的道理，兩部分都用簡單現在式。
  examples:
    - If it **is** sunny, we **will go** out.
    - If you **heat** ice, it **melts**.
  related: [if-i-were, time-clauses, unless]

- id: if-i-were
  question:
    en: Why do we say 'if I were'?
    zh: 為甚麼說 if I were？
  phrasings:
    - if i were
    - if i was or if i were
    - second conditional
    - wish
    - i wish i were
    - subjunctive
    - 假設語氣
    - 虛擬語氣
  answer:
    en: To **imagine** something that is not true, use a past form after **if** or **wish**, and **would**
      in the other part. Here **were** can go with every subject.
    zh: '**想像**不是真的事情時，**if** 或 **wish** 後面用過去式，另一部分用 **would**。這時任何主語都可以用 **were**。'
  examples:
    - If I **were** a bird, I **would fly** to the moon.
  related: [first-conditional, would, was-were]

- id: unless
  question:
    en: What does 'unless' mean?
    zh: unless 是甚麼意思？
  phrasings:
    - unless
    - unless or if
    - unless 點用
  answer:
    en: '**Unless** means "if … not". Use a present tense after it when you talk about the future.'
    zh: '**unless** 是「除非」，等於 if … not。說將來的事時，它後面用現在式。'
  examples:
    - You will be late **unless** you hurry.
  related: [first-conditional, conjunctions, although]

- id: relative-clauses
  question:
    en: How do I join sentences with 'who' and 'which'?
    zh: 怎樣用 who 和 which 連接句子？
  phrasings:
    - relative clause
    - relative pronoun
    - who or which
    - which or that
    - who which that
    - who or that
    - 關係代名詞
    - 關係子句
    - 定語從句
    - who or which for people
  answer:
    en: They add more about a noun. Use **who** for people and **which** for things. **That** can
      often take the place of either.
    zh: 它們用來補充說明前面的名詞。人用 **who**，東西用 **which**；很多時候兩者都可以用 **that** 代替。
  examples:
    - I have a friend **who** loves cats.
    - This is the kite **which** I made.
  related: [who-whom, what-which, conjunctions]

- id: conjunctions
  question:
    en: How do I use 'and', 'but' and 'or'?
    zh: and、but、or 怎樣用？
  phrasings:
    - conjunction
    - connectives
    - joining words
    - and or but
    - but
    - but or so
    - 連接詞
  answer:
    en: They are **conjunctions**, or joining words. **And** adds, **but** shows a difference, **or**
      gives a choice, **so** gives a result and **because** gives a reason.
    zh: 它們是**連接詞**。**and** 是「和」，**but** 是「但是」，**or** 是「或者」，**so** 是「所以」，**because** 是「因為」。
  examples:
    - I like apples **and** pears, **but** I don't like lemons.
  related: [because-so, although, sequence-words]

- id: because-so
  question:
    en: Because or so?
    zh: because 和 so 有甚麼分別？
  phrasings:
    - because
    - so
    - because and so together
    - 因為所以
    - because 同 so 可唔可以一齊用
  answer:
    en: '**Because** gives the **reason**. **So** gives the **result**. Use only one of them to join
      the two parts.'
    zh: '**because** 說**原因**，**so** 說**結果**。中文說「因為……所以……」，英文只可以用其中一個。'
  examples:
    - I stayed in **because** it was raining.
    - It was raining, **so** I stayed in.
  related: [although, conjunctions, because-of]

- id: because-of
  question:
    en: "'Because' or 'because of'?"
    zh: because 和 because of 有甚麼分別？
  phrasings:
    - because of
    - because of 點用
  answer:
    en: '**Because** comes before a subject and a verb. **Because of** comes before a noun.'
    zh: '**because** 後面是主語和動詞；**because of** 後面是名詞。'
  examples:
    - We stayed in **because** it rained.
    - We stayed in **because of** the rain.
  related: [because-so, although, conjunctions]

- id: although
  question:
    en: How do I use 'although'?
    zh: although 怎樣用？
  phrasings:
    - although
    - though
    - although or but
    - although and but together
    - however
    - however or but
    - 雖然但是
  answer:
    en: '**Although** and **but** both show a surprise or a difference. Use only **one** of them in
      a sentence. **However** usually starts a new sentence.'
    zh: 中文說「雖然……但是……」，英文的 **although** 和 **but** 只可以用**其中一個**。**however**（不過）通常用來開始新的句子。
  examples:
    - '**Although** it was cold, we swam.'
    - It was cold, **but** we swam.
  related: [because-so, conjunctions, unless]

- id: sequence-words
  question:
    en: How do I put events in order?
    zh: 怎樣說出事情的先後次序？
  phrasings:
    - first next then finally
    - sequence words
    - finally
    - at last
    - 首先然後最後
  answer:
    en: Use **first, next, then, after that** and **finally** to show the order.
    zh: 用 **first**（首先）、**next**（接着）、**then**（然後）、**after that**（之後）和 **finally**（最後）表示次序。
  examples:
    - '**First**, wash the apple. **Then** cut it. **Finally**, eat it!'
  related: [story-tense, conjunctions, before-after]

- id: and-same-tense
  question:
    en: Do both verbs change after 'and'?
    zh: and 前後的動詞要用相同時態嗎？
  phrasings:
    - verb after and
    - same tense after and
    - two verbs with and
    - and 後面的動詞
    - and 後面使唔使過去式
    - sentence with two tenses
  answer:
    en: When one subject does two things at the same point in a story, the verbs joined by **and**
      take the **same tense**.
    zh: 同一個主語在同一段時間做兩件事，兩個動詞都要用**相同的時態**。
  examples:
    - She **opened** the door and **ran** out.
    - He **sings** and **dances**.
  related: [story-tense, conjunctions, past-simple]

- id: double-negatives
  question:
    en: Can I use two negatives together?
    zh: 可以同時用兩個否定詞嗎？
  phrasings:
    - double negative
    - don't and nothing
    - nothing or anything
    - not and never
    - 雙重否定
  answer:
    en: In school English, use just **one** negative word. After "not", use **anything, anyone** or
      **ever**.
    zh: 一句只用**一個**否定詞。not 後面要用 **anything、anyone** 或 **ever**。
  examples:
    - I didn't see **anything**.
    - I saw **nothing**.
  related: [negatives, some-any, ever-never]

- id: too-either
  question:
    en: Too, also or either?
    zh: too、also 和 either 有甚麼分別？
  phrasings:
    - too or either
    - also
    - also or too
    - as well
    - me too
    - 「也」用 too 定 either
  answer:
    en: '**Too** goes at the end of a positive sentence. **Either** goes at the end of a negative
      one. **Also** goes before the main verb, or after am, is or are.'
    zh: 三個都是「也」。**too** 放在肯定句的句末，**either** 放在否定句的句末；**also** 放在一般動詞前面，或 am、is、are 後面。
  examples:
    - I like cats **too**.
    - I don't like snakes **either**.
    - I **also** like dogs.
  related: [too-enough, so-do-i, both-either-neither]

- id: so-do-i
  question:
    en: What does 'so do I' mean?
    zh: so do I 是甚麼意思？
  phrasings:
    - so do i
    - so am i
    - neither do i
    - me neither
    - so do i 點用
  answer:
    en: '**So do I** means "me too". **Neither do I** agrees with a negative. Match the helping verb
      in the first sentence.'
    zh: '**So do I** 是「我也是」；同意否定句就說 **Neither do I**。助動詞要跟前一句配合。'
  examples:
    - I like mangoes. **So do I.**
    - I am not tired. **Neither am I.**
  related: [too-either, short-answers, both-either-neither]

- id: capital-letters
  question:
    en: When do I use a capital letter?
    zh: 甚麼時候要用大寫字母？
  phrasings:
    - capital letter
    - uppercase
    - big letter
    - capitalise
    - why is i capital
    - 幾時用大楷
    - 大細楷
  answer:
    en: Use a **capital letter** to start a sentence, for the word **I**, and for names of people,
      places, days, months and languages.
    zh: 句子的第一個字母、**I**（我），還有人名、地名、星期、月份和語言的第一個字母，都要**大寫**。
  examples:
    - '**On Monday, Mia** and **I** went to **Taipei**.'
  related: [end-punctuation, proper-nouns, what-is-sentence]

- id: end-punctuation
  question:
    en: Which mark ends a sentence?
    zh: 句末要用甚麼標點？
  phrasings:
    - punctuation
    - full stop
    - period
    - question mark
    - exclamation mark
    - 句號
    - 問號
    - 感嘆號
    - 標點符號
  answer:
    en: A **full stop** (.) ends a telling sentence. A **question mark** (?) ends a question. An **exclamation
      mark** (!) shows a strong feeling.
    zh: 陳述句用**句號**（.），問句用**問號**（?），表達強烈感情用**感嘆號**（!）。英文的句號是一個小點。
  examples:
    - I have a rabbit.
    - Is it white?
    - It is so cute!
  related: [commas, capital-letters, speech-marks]

- id: commas
  question:
    en: When do I use a comma?
    zh: 甚麼時候用逗號？
  phrasings:
    - comma
    - 逗號點用
  answer:
    en: 'A **comma** separates things in a list, or follows an opening part of a sentence. A comma
      alone cannot join two full sentences: add and, but or so.'
    zh: '**逗號**用來分隔列舉的東西，或者放在句子開頭的部分之後。英文不能只用逗號連接兩個完整句子，要加 and、but 或 so。'
  examples:
    - I bought eggs, milk and bread.
    - After lunch, we played.
  related: [end-punctuation, conjunctions, speech-marks]

- id: speech-marks
  question:
    en: How do I use speech marks?
    zh: 引號怎樣用？
  phrasings:
    - speech marks
    - quotation marks
    - inverted commas
    - 開引號
  answer:
    en: Put **speech marks** around the exact words that someone says. Start those words with a capital
      letter, and keep their end mark inside.
    zh: 把別人說的原話放在**引號**裏。原話的第一個字母要大寫，句末標點放在引號裏面。
  examples:
    - Ben said, "Let's go!"
  related: [reported-speech, commas, end-punctuation]

- id: starting-with-conjunctions
  question:
    en: Can a sentence start with 'because'?
    zh: 句子可以用 because 開頭嗎？
  phrasings:
    - because at the start of a sentence
    - start a sentence with and
    - start a sentence with but
    - begin a sentence with because
    - but 開頭
    - position of because
  answer:
    en: A sentence can start with **because**, if a main part follows the reason. Writers also start
      sentences with **and** or **but**, though many teachers prefer you to join the two parts.
    zh: 句子可以用 **because** 開頭，但說完原因，後面還要有主要部分。用 **and** 或 **but** 開頭不算錯，不過很多老師希望你把兩部分連成一句。
  examples:
    - '**Because** it was raining, we stayed at home.'
  related: [because-so, conjunctions, what-is-sentence]

- id: writing-tips
  question:
    en: How do I check my writing?
    zh: 作文寫好後怎樣檢查？
  phrasings:
    - good composition
    - write a composition
    - write an essay
    - improve writing
    - 作文
  answer:
    en: |-
      Read each sentence out loud and ask:
      1. Does it have a **subject** and a **verb**?
      2. Does the **tense** match the time?
      3. Does it have a **capital letter** and an end mark?
    zh: |-
      把每一句讀出來，問問自己：
      1. 有沒有**主語**和**動詞**？
      2. **時態**和時間配合嗎？
      3. 開頭有沒有**大寫**，句末有沒有標點？
  examples:
    - Last Sunday, we **went** to the beach.
  related: [story-tense, sequence-words, capital-letters]
