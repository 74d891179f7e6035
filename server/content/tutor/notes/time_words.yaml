- id: signal-words
  question:
    en: What are signal words?
    zh: 甚麼是時間提示詞？
  phrasings:
    - signal words
    - time words
    - clue words for tenses
    - 時間詞
    - 時態關鍵字
  answer:
    en: |-
      **Signal words** are clues about time. They help you choose a tense:
      every day → Present Simple
      now → Present Continuous
      yesterday → Past Simple
      tomorrow → Future Simple
      so far → Present Perfect
    zh: |-
      **時間提示詞**是選擇時態的線索：
      every day → Present Simple（簡單現在式）
      now → Present Continuous（現在進行式）
      yesterday → Past Simple（簡單過去式）
      tomorrow → Future Simple（簡單將來式）
      so far → Present Perfect（現在完成式）
  examples:
    - I **went** swimming **yesterday**.
  related: [present-simple-signals, past-simple-signals, present-perfect-signals]

- id: present-simple-signals
  tenseIds: [presentSimple]
  question:
    en: Which time words go with the Present Simple?
    zh: 簡單現在式有哪些提示詞？
  phrasings:
    - present simple signal words
    - every day
    - every day which tense
    - every week
    - every morning
    - every year
    - usually which tense
    - always which tense
    - often which tense
    - sometimes which tense
    - on sundays tense
    - once a week
    - 每天用什麼時態
    - every sunday
    - every sunday which tense
    - always present simple
    - usually present simple
  answer:
    en: 'Words about habits usually go with the **Present Simple**: **every day, every week, always,
      usually, often, sometimes, never, on Mondays**.'
    zh: 表示習慣的詞通常配 **Present Simple**（簡單現在式）：**every day、every week、always、usually、often、sometimes、never、on
      Mondays**。
  examples:
    - She **brushes** her teeth **every day**.
  related: [frequency-adverbs, present-simple, third-person-s]

- id: present-continuous-signals
  tenseIds: [presentContinuous]
  question:
    en: Which time words go with the Present Continuous?
    zh: 現在進行式有哪些提示詞？
  phrasings:
    - present continuous signal words
    - now
    - now which tense
    - right now
    - at the moment
    - look which tense
    - listen which tense
    - look listen
    - at present
    - 見到 now 用咩tense
    - these days which tense
  answer:
    en: 'These clues say that something is happening now, so they usually go with the **Present Continuous**:
      **now, right now, at the moment, Look!, Listen!**'
    zh: 這些詞表示事情正在發生，通常配 **Present Continuous**（現在進行式）：**now、right now、at the moment、Look!、Listen!**
  examples:
    - '**Listen!** The birds **are singing**.'
  related: [present-continuous, present-simple-vs-continuous, ing-spelling]

- id: past-simple-signals
  tenseIds: [pastSimple]
  question:
    en: Which time words go with the Past Simple?
    zh: 簡單過去式有哪些提示詞？
  phrasings:
    - past simple signal words
    - yesterday
    - yesterday which tense
    - last night
    - last week which tense
    - last year
    - last month
    - last which tense
    - just now which tense
    - 昨天用什麼時態
    - 尋日用咩tense
    - last sunday
    - last sunday which tense
    - last summer
  answer:
    en: 'Words for a finished time go with the **Past Simple**: **yesterday, last night, last week,
      two days ago, just now, in 2020**.'
    zh: 表示時間已經過去的詞配 **Past Simple**（簡單過去式）：**yesterday、last night、last week、two days ago、just now、in
      2020**。
  examples:
    - We **watched** a film **last night**.
  related: [ago, past-simple, ed-spelling]

- id: future-signals
  tenseIds: [futureSimple]
  question:
    en: Which time words go with the Future Simple?
    zh: 簡單將來式有哪些提示詞？
  phrasings:
    - future simple signal words
    - tomorrow
    - tomorrow which tense
    - next week which tense
    - next year
    - next month
    - next which tense
    - soon
    - later which tense
    - tonight which tense
    - 明天用什麼時態
    - 聽日用咩tense
    - next sunday
    - next sunday which tense
  answer:
    en: 'These words point to the future, so they often go with the **Future Simple** (will) or with
      "be going to": **tomorrow, next week, next year, soon, later, in two days**.'
    zh: 這些詞指向將來，常常配 **Future Simple**（簡單將來式，will）或 be going to：**tomorrow、next week、next year、soon、later、in
      two days**。
  examples:
    - I **will see** you **next week**.
  related: [future-simple, going-to, will-vs-going-to]

- id: present-perfect-signals
  tenseIds: [presentPerfect]
  question:
    en: Which time words go with the Present Perfect?
    zh: 現在完成式有哪些提示詞？
  phrasings:
    - present perfect signal words
    - so far
    - so far which tense
    - recently
    - recently which tense
    - lately
    - up to now
    - twice which tense
    - many times which tense
    - 最近用什麼時態
  answer:
    en: 'These words join the past to now, so they often go with the **Present Perfect**: **already,
      yet, just, ever, never, since, for, so far, recently**.'
    zh: 這些詞把過去和現在連起來，常常配 **Present Perfect**（現在完成式）：**already、yet、just、ever、never、since、for、so far、recently**。
  examples:
    - I **have read** three books **so far**.
  related: [already-yet, since-for, ever-never]

- id: past-continuous-signals
  tenseIds: [pastContinuous]
  question:
    en: Which time words go with the Past Continuous?
    zh: 過去進行式有哪些提示詞？
  phrasings:
    - past continuous signal words
    - at that time
    - at that moment
    - this time yesterday
    - at eight o'clock last night
    - 當時用咩tense
  answer:
    en: 'Words that point to one moment in the past often go with the **Past Continuous**: **while,
      when, at that moment, at seven last night, this time yesterday**.'
    zh: 表示過去某一刻的詞常常配 **Past Continuous**（過去進行式）：**while、when、at that moment、at seven last night、this time yesterday**。
  examples:
    - '**At seven last night**, we **were having** dinner.'
  related: [when-while, past-continuous, past-simple-vs-continuous]

- id: since-for
  tenseIds: [presentPerfect]
  question:
    en: Since or for?
    zh: since 和 for 有甚麼分別？
  phrasings:
    - since
    - for
    - since which tense
    - for which tense
    - for two years
    - since 同 for 點分
    - for or since present perfect
    - for 後面一段時間
    - since 後面
    - for in present perfect
  answer:
    en: |-
      **Since** tells the **starting point**: since Monday, since 2022.
      **For** tells **how long**: for two days, for a year.
      They often go with the Present Perfect.
    zh: |-
      **since** 後面是**開始的時間**：since Monday、since 2022。
      **for** 後面是**一段時間**（多久）：for two days、for a year。
      它們常常配 Present Perfect（現在完成式）。
  examples:
    - I have had my cat **since** May.
    - I have had my cat **for** six months.
  related: [present-perfect, how-long, ago]

- id: already-yet
  tenseIds: [presentPerfect]
  question:
    en: Already or yet?
    zh: already 和 yet 有甚麼分別？
  phrasings:
    - already
    - yet
    - already which tense
    - yet which tense
    - position of already
    - position of yet
    - just already yet
    - not yet
    - already 同 yet 點分
    - already or yet present perfect
  answer:
    en: |-
      **Already** means it has happened. It usually goes after have or has.
      **Yet** means "up to now". It goes at the end of **negatives** and **questions**.
      Both often go with the Present Perfect.
    zh: |-
      **already** 是「已經」，多用於肯定句，通常放在 have / has 後面。
      **yet** 用於**否定句**（還未）和**問句**（……了嗎），放在句末。
      兩個都常配 Present Perfect（現在完成式）。
  examples:
    - I have **already** packed my bag.
    - I haven't packed my bag **yet**.
  related: [just, still, present-perfect]

- id: just
  tenseIds: [presentPerfect]
  question:
    en: How do I use 'just'?
    zh: just 怎樣用？
  phrasings:
    - just
    - position of just
    - just which tense
    - just 放在哪裡
    - 剛剛用咩tense
    - just now
  answer:
    en: '**Just** means "a very short time ago". In the Present Perfect, put it between **have /
      has** and the past participle. "Just now" usually goes with the Past Simple.'
    zh: '**just** 是「剛剛」。在 Present Perfect（現在完成式）裏，放在 **have / has** 和過去分詞中間。just now（剛才）通常配 Past Simple（簡單過去式）。'
  examples:
    - The bus has **just** left.
    - I saw him **just now**.
  related: [already-yet, present-perfect, past-simple-signals]

- id: ever-never
  tenseIds: [presentPerfect]
  question:
    en: Ever or never?
    zh: ever 和 never 有甚麼分別？
  phrasings:
    - ever
    - never
    - have you ever
    - ever which tense
    - never which tense
    - ever 同 never 點分
  answer:
    en: '**Ever** means "at any time" and is mostly for questions. **Never** means "not at any time".
      For experiences, use them with the **Present Perfect**, before the past participle.'
    zh: '**ever** 是「曾經」，多用於問句。**never** 是「從來沒有」。說經驗時配 **Present Perfect**（現在完成式），放在過去分詞前面。'
  examples:
    - Have you **ever** seen snow?
    - I have **never** seen snow.
  related: [present-perfect, been-vs-gone, double-negatives]

- id: ago
  tenseIds: [pastSimple]
  question:
    en: How do I use 'ago'?
    zh: ago 怎樣用？
  phrasings:
    - ago
    - ago which tense
    - days ago
    - years ago
    - ago or before
    - ago with present perfect
    - ago or since
    - ago or for
    - ago 同 before 點分
  answer:
    en: '**Ago** counts back from now and goes after the length of time. It names a finished time,
      so use the **Past Simple**, not the Present Perfect. "Before" on its own means at any earlier
      time.'
    zh: '**ago** 是從現在倒數的「……前」，放在一段時間後面。那個時間已經結束，所以用 **Past Simple**（簡單過去式），不用 Present Perfect（現在完成式）。before 單獨用時是「以前」。'
  examples:
    - We **moved** here three years **ago**.
    - I have been here **before**.
  related: [past-simple-signals, since-for, perfect-finished-time]

- id: perfect-finished-time
  tenseIds: [presentPerfect]
  question:
    en: Can I use 'yesterday' with the Present Perfect?
    zh: yesterday 可以配現在完成式嗎？
  phrasings:
    - present perfect with yesterday
    - present perfect with last week
    - present perfect with last year
    - have with yesterday
    - 現在完成式可唔可以用 yesterday
  answer:
    en: '**Yesterday** and **last week** are finished times, so they need the **Past Simple**. Don''t
      use the Present Perfect with them.'
    zh: '**yesterday**、**last week** 是已經結束的時間，要用 **Past Simple**（簡單過去式）。Present Perfect（現在完成式）不能和它們一起用。'
  examples:
    - I **saw** her yesterday.
    - I **have seen** her before.
  related: [present-perfect-vs-past-simple, ago, present-perfect-signals]

- id: when-while
  tenseIds: [pastContinuous]
  question:
    en: When or while?
    zh: when 和 while 有甚麼分別？
  phrasings:
    - while
    - while which tense
    - when which tense
    - tense after while
    - when 同 while 點分
  answer:
    en: '**While** usually starts the **long** action, in the Past Continuous. **When** often starts
      the **short** action that cuts in, in the Past Simple.'
    zh: '**while** 後面通常是**較長**的動作，用 Past Continuous（過去進行式）。**when** 後面常常是突然發生的**短**動作，用 Past Simple（簡單過去式）。'
  examples:
    - '**While** I was sleeping, the phone rang.'
    - I was sleeping **when** the phone rang.
  related: [past-simple-vs-continuous, past-continuous, during]

- id: by-the-time
  question:
    en: Which tense goes with 'by the time'?
    zh: by the time 要配甚麼時態？
  phrasings:
    - by the time
    - by then
    - by next year
    - by tomorrow
    - by which tense
    - future perfect signal words
    - past perfect signal words
    - by the end of
  answer:
    en: '**By** and **by the time** mean "not later than", so the other action is already done.
      For the past, we often use the **Past Perfect**. For the future, we often use the **Future
      Perfect**.'
    zh: '**by** 和 **by the time** 是「到……的時候」，另一件事已經完成。說過去常用 **Past Perfect**（過去完成式），說將來常用 **Future Perfect**（將來完成式）。'
  examples:
    - By the time I woke up, Dad **had left**.
    - By Friday, I **will have read** it.
  related: [past-perfect, future-perfect, by-until]

- id: by-until
  question:
    en: By or until?
    zh: by 和 until 有甚麼分別？
  phrasings:
    - until
    - till
    - until or till
    - by 同 until 點分
  answer:
    en: '**Until** (or till) means something **keeps going** up to a time. **By** means it is done
      **no later than** that time.'
    zh: '**until**（或 till）是「**一直**到」某個時間。**by** 是「**最遲**在」某個時間之前做好。'
  examples:
    - I will read **until** nine.
    - I will be in bed **by** nine.
  related: [by-the-time, time-prepositions, during]

- id: before-after
  question:
    en: How do I use 'before' and 'after'?
    zh: before 和 after 怎樣用？
  phrasings:
    - before or after
    - before which tense
    - after which tense
    - before 同 after 點分
  answer:
    en: '**Before** means earlier and **after** means later. In a past story, the first action can
      take the **Past Perfect**. The Past Simple is fine too, because the order is clear.'
    zh: '**before** 是「之前」，**after** 是「之後」。說過去的事時，先發生的可以用 **Past Perfect**（過去完成式）；因為先後已經很清楚，用 Past Simple（簡單過去式）也可以。'
  examples:
    - '**After** I had washed my hands, I ate.'
    - I washed my hands **before** I ate.
  related: [past-perfect, time-clauses, sequence-words]

- id: frequency-adverbs
  tenseIds: [presentSimple]
  question:
    en: What are adverbs of frequency?
    zh: 甚麼是頻率副詞？
  phrasings:
    - always usually often sometimes never
    - always
    - usually
    - often
    - sometimes
    - seldom
    - rarely
    - frequency
    - usually or often
    - 頻率副詞有哪些
  answer:
    en: 'They tell **how often**. From most to least: **always, usually, often, sometimes, seldom,
      never**. They often go with the Present Simple.'
    zh: '**頻率副詞**說事情發生得多頻密。由多到少是：**always**（總是）、**usually**（通常）、**often**（經常）、**sometimes**（有時）、**seldom**（很少）、**never**（從不）。常配 Present Simple（簡單現在式）。'
  examples:
    - I **always** eat breakfast.
    - He **never** drinks coffee.
  related: [frequency-position, present-simple-signals, how-often]

- id: frequency-position
  tenseIds: [presentSimple]
  question:
    en: Where does 'always' go in a sentence?
    zh: always 要放在句子的哪個位置？
  phrasings:
    - position of always
    - position of usually
    - position of often
    - position of never
    - position of sometimes
    - position of frequency adverbs
    - always before or after verb
    - usually before or after verb
    - 頻率副詞的位置
    - always 放動詞前面定後面
    - usually before be verb
    - always before be verb
  answer:
    en: Put **always, usually, often** and **never** **before** the main verb, but **after** am, is,
      are, was or were.
    zh: '**always、usually、often、never** 放在一般動詞**前面**，但放在 am、is、are、was、were **後面**。'
  examples:
    - She **always walks** to school.
    - She **is always** early.
  related: [frequency-adverbs, word-order, present-simple]

- id: still
  question:
    en: How do I use 'still'?
    zh: still 怎樣用？
  phrasings:
    - still
    - still or yet
    - any more
    - anymore
    - still 同 yet 點分
  answer:
    en: '**Still** means something has **not stopped**. Put it before the main verb, or after am,
      is or are. When it has stopped, say **not … any more**.'
    zh: '**still** 是「仍然」，表示事情**還未停止**。放在一般動詞前面，或 am、is、are 後面。已經停止了就用 **not … any more**。'
  examples:
    - It is **still** raining.
    - It isn't raining **any more**.
  related: [already-yet, just, present-continuous]

- id: during
  question:
    en: How do I use 'during'?
    zh: during 怎樣用？
  phrasings:
    - during
    - during or while
    - during or for
    - during 同 while 點分
  answer:
    en: '**During** comes before a **noun** and tells when. **While** comes before a subject and a
      verb. **For** tells how long.'
    zh: '**during** 後面是**名詞**，表示「在……期間」。**while** 後面是主語和動詞。**for** 表示多久。'
  examples:
    - I fell asleep **during** the film.
    - I fell asleep **while** I was watching it.
  related: [when-while, since-for, time-prepositions]

- id: today
  question:
    en: Which tense goes with 'today'?
    zh: today 要配甚麼時態？
  phrasings:
    - today
    - today which tense
    - this morning which tense
    - this week which tense
    - this year
    - 今天用什麼時態
    - 今朝用咩tense
  answer:
    en: '**Today** and **this morning** can go with many tenses! Ask: has the action finished, is
      it happening now, or is it still to come?'
    zh: '**today** 和 **this morning** 可以配很多時態！想一想：事情已經做完、正在做，還是未發生？'
  examples:
    - I **got** up early today.
    - I **am wearing** red today.
    - I **will swim** later today.
  related: [choose-tense, signal-words, present-perfect]

- id: time-clauses
  tenseIds: [futureSimple]
  question:
    en: Can I use 'will' after 'when'?
    zh: when 後面可以用 will 嗎？
  phrasings:
    - will after when
    - as soon as
    - no will after when
    - time clause
    - will after before
    - when 後面唔用 will
    - 時間子句
  answer:
    en: To tell the time of a future action, use the **Present Simple** after **when, before, after,
      until** or **as soon as**. Keep **will** for the other part.
    zh: 用 **when、before、after、until、as soon as** 說將來的時間時，後面用 **Present Simple**（簡單現在式），**will** 留給句子的另一部分。
  examples:
    - I **will call** you when I **get** home.
  related: [first-conditional, future-simple, before-after]

- id: everyday
  tenseIds: [presentSimple]
  question:
    en: "'Everyday' or 'every day'?"
    zh: everyday 和 every day 有甚麼分別？
  phrasings:
    - everyday one word or two
    - everyday 同 every day 點分
  answer:
    en: '**Every day** (two words) means "each day". **Everyday** (one word) is an adjective that
      means "ordinary", and goes before a noun.'
    zh: '**every day**（兩個字）是「每天」。**everyday**（一個字）是形容詞，意思是「日常的」，放在名詞前面。'
  examples:
    - I read **every day**.
    - These are my **everyday** shoes.
  related: [present-simple-signals, frequency-adverbs, adjectives]
