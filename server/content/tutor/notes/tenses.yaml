- id: present-simple
  tenseIds: [presentSimple]
  question:
    en: When do I use the Present Simple?
    zh: 甚麼時候用簡單現在式？
  phrasings:
    - present simple
    - present tense
    - how to make present simple
    - which tense for habits
    - which tense for routines
    - 講習慣用邊個tense
    - 簡單現在式的結構
    - 現在式點用
  answer:
    en: |-
      Use the **Present Simple** for habits and for facts that are always true.
      Use the base verb. After **he, she** or **it**, add **-s** or **-es**.
    zh: |-
      **Present Simple**（簡單現在式）用來說習慣，還有不會改變的事實。
      動詞用原形；主語是 **he、she、it** 時，要加 **-s** 或 **-es**。
  examples:
    - I **walk** to school every day.
    - She **likes** mangoes.
  related: [present-simple-vs-continuous, third-person-s, present-simple-signals]

- id: present-continuous
  tenseIds: [presentContinuous]
  question:
    en: When do I use the Present Continuous?
    zh: 甚麼時候用現在進行式？
  phrasings:
    - present continuous
    - how to make present continuous
    - which tense for something happening now
    - am is are + ing
    - 正在做的事用哪個時態
    - 做緊嘅嘢用咩tense
    - 現在進行式的結構
    - 正在用哪個時態
    - happening which tense
    - 做緊用咩tense
  answer:
    en: |-
      Use the **Present Continuous** for something happening **now**.
      Make it with **am / is / are + verb-ing**.
    zh: |-
      **Present Continuous**（現在進行式）用來說**現在正在**發生的事。
      句式是 **am / is / are + 動詞-ing**。
  examples:
    - Look! Hop **is jumping**.
    - We **are eating** lunch now.
  related: [present-simple-vs-continuous, ing-spelling, present-continuous-signals]

- id: past-simple
  tenseIds: [pastSimple]
  question:
    en: When do I use the Past Simple?
    zh: 甚麼時候用簡單過去式？
  phrasings:
    - past simple
    - past tense
    - how to make past simple
    - which tense for finished things
    - which tense for something that already happened
    - when to add ed
    - 已經發生的事用哪個時態
    - 過去式點用
    - 簡單過去式的結構
    - why add ed
    - finished tense
    - finished which tense
    - 已經做完用咩tense
    - 以前的事用什麼時態
  answer:
    en: |-
      Use the **Past Simple** for something that happened and **finished** in the past.
      Most verbs add **-ed**. Irregular verbs change in their own way, like go → went.
    zh: |-
      **Past Simple**（簡單過去式）用來說過去發生、已經**結束**的事。
      大部分動詞加 **-ed**；不規則動詞有自己的變法，例如 go → went。
  examples:
    - I **played** football yesterday.
    - We **went** to the park last week.
  related: [ed-spelling, irregular-verbs, past-simple-signals]

- id: future-simple
  tenseIds: [futureSimple]
  question:
    en: When do I use the Future Simple?
    zh: 甚麼時候用簡單將來式？
  phrasings:
    - future simple
    - future tense
    - how to make future simple
    - how to talk about the future
    - will
    - 將來的事用哪個時態
    - 未來式怎麼用
    - will 點用
    - kinds of future tense
    - 未來式有幾種
  answer:
    en: |-
      Use the **Future Simple** for something that has not happened yet: a promise, a guess, or something you have just decided.
      Make it with **will + base verb**. It is the same for every subject.
    zh: |-
      **Future Simple**（簡單將來式）用來說還未發生的事，例如承諾、猜想，或者剛剛決定要做的事。
      句式是 **will + 動詞原形**，任何主語都一樣。
  examples:
    - I **will help** you tomorrow.
    - It **will be** sunny on Sunday.
  related: [will-vs-going-to, future-signals, will-base-verb]

- id: past-continuous
  tenseIds: [pastContinuous]
  question:
    en: When do I use the Past Continuous?
    zh: 甚麼時候用過去進行式？
  phrasings:
    - past continuous
    - how to make past continuous
    - was were + ing
    - which tense for an action in progress in the past
    - 過去進行式的結構
    - 過去正在做的事用咩tense
  answer:
    en: |-
      Use the **Past Continuous** for something that was **going on** at a moment in the past. You were in the middle of it.
      Make it with **was / were + verb-ing**.
    zh: |-
      **Past Continuous**（過去進行式）用來說過去某一刻**正在**做的事。
      句式是 **was / were + 動詞-ing**。
  examples:
    - At eight last night, I **was reading**.
    - They **were playing** when it started to rain.
  related: [past-simple-vs-continuous, when-while, was-were]

- id: present-perfect
  tenseIds: [presentPerfect]
  question:
    en: When do I use the Present Perfect?
    zh: 甚麼時候用現在完成式？
  phrasings:
    - present perfect
    - how to make present perfect
    - have has + past participle
    - which tense for experience
    - 現在完成式的結構
    - 講經驗用邊個tense
  answer:
    en: |-
      Use the **Present Perfect** for something that happened **before now** and still matters **now**: news, an experience, or something that is still true.
      Make it with **have / has + past participle**.
    zh: |-
      **Present Perfect**（現在完成式）用來說以前發生、但和**現在**有關的事，例如剛做完的事、經驗，或者一直到現在的情況。
      句式是 **have / has + 過去分詞**。
  examples:
    - I **have lost** my key.
    - She **has seen** a panda.
  related: [present-perfect-vs-past-simple, past-participle, present-perfect-signals]

- id: present-perfect-continuous
  tenseIds: [presentPerfectContinuous]
  question:
    en: When do I use the Present Perfect Continuous?
    zh: 甚麼時候用現在完成進行式？
  phrasings:
    - present perfect continuous
    - how to make present perfect continuous
    - have has been + ing
    - 現在完成進行式的結構
    - 一直做到現在用咩tense
    - started before and still going which tense
    - 一直用什麼時態
  answer:
    en: |-
      Use the **Present Perfect Continuous** for something that started before now and is **still going on**, or has only just stopped. It often tells **how long**.
      Make it with **have / has been + verb-ing**.
    zh: |-
      **Present Perfect Continuous**（現在完成進行式）用來說從以前開始、**一直**做到現在（或者剛剛才停）的事，常常會說做了多久。
      句式是 **have / has been + 動詞-ing**。
  examples:
    - I **have been reading** for an hour.
    - It **has been snowing** since lunch.
  related: [present-perfect-vs-continuous, since-for, present-perfect]

- id: past-perfect
  tenseIds: [pastPerfect]
  question:
    en: When do I use the Past Perfect?
    zh: 甚麼時候用過去完成式？
  phrasings:
    - past perfect
    - how to make past perfect
    - had + past participle
    - why do we need past perfect
    - 過去完成式的結構
    - 過去的過去
  answer:
    en: |-
      When two things happened in the past, the **Past Perfect** shows which one happened **first**.
      Make it with **had + past participle**.
    zh: |-
      過去發生了兩件事，**Past Perfect**（過去完成式）表示哪一件**先**發生，也就是「過去的過去」。
      句式是 **had + 過去分詞**。
  examples:
    - The film **had started** before we arrived.
  related: [past-perfect-vs-past-simple, past-participle, by-the-time]

- id: future-continuous
  tenseIds: [futureContinuous]
  question:
    en: When do I use the Future Continuous?
    zh: 甚麼時候用將來進行式？
  phrasings:
    - future continuous
    - how to make future continuous
    - will be + ing
    - this time tomorrow
    - 將來進行式的結構
    - 將來正在做的事
  answer:
    en: |-
      Use the **Future Continuous** for something that will be **going on** at a moment in the future. You will be in the middle of it.
      Make it with **will be + verb-ing**.
    zh: |-
      **Future Continuous**（將來進行式）用來說將來某一刻**正在**做的事。
      句式是 **will be + 動詞-ing**。
  examples:
    - This time tomorrow, I **will be swimming**.
  related: [future-simple-vs-continuous, future-simple, future-perfect]

- id: future-perfect
  tenseIds: [futurePerfect]
  question:
    en: When do I use the Future Perfect?
    zh: 甚麼時候用將來完成式？
  phrasings:
    - future perfect
    - how to make future perfect
    - will have + past participle
    - will have
    - 將來完成式的結構
  answer:
    en: |-
      Use the **Future Perfect** for something that will be **finished before** a time in the future. Look for the word **by**.
      Make it with **will have + past participle**.
    zh: |-
      **Future Perfect**（將來完成式）用來說在將來某個時間**之前已經完成**的事，常常和 **by** 一起用。
      句式是 **will have + 過去分詞**。
  examples:
    - By six o'clock, I **will have finished** my homework.
  related: [future-simple-vs-perfect, by-the-time, past-participle]

- id: past-perfect-continuous
  tenseIds: [pastPerfectContinuous]
  question:
    en: When do I use the Past Perfect Continuous?
    zh: 甚麼時候用過去完成進行式？
  phrasings:
    - past perfect continuous
    - how to make past perfect continuous
    - had been + ing
    - 過去完成進行式的結構
  answer:
    en: |-
      Use the **Past Perfect Continuous** for something that went on **for a while before** a moment in the past. It often tells how long.
      Make it with **had been + verb-ing**.
    zh: |-
      **Past Perfect Continuous**（過去完成進行式）用來說在過去某一刻**之前，一直持續**做了一段時間的事。
      句式是 **had been + 動詞-ing**。
  examples:
    - We **had been walking** for an hour when we saw the beach.
  related: [past-perfect, present-perfect-continuous, past-continuous]

- id: future-perfect-continuous
  tenseIds: [futurePerfectContinuous]
  question:
    en: When do I use the Future Perfect Continuous?
    zh: 甚麼時候用將來完成進行式？
  phrasings:
    - future perfect continuous
    - how to make future perfect continuous
    - will have been + ing
    - will have been
    - 將來完成進行式的結構
  answer:
    en: |-
      The **Future Perfect Continuous** tells **how long** something will have been going on **by** a time in the future.
      Make it with **will have been + verb-ing**. It is long, but it is the same for every subject!
    zh: |-
      **Future Perfect Continuous**（將來完成進行式）用來說到了將來某個時間，一件事已經持續了多久。
      句式是 **will have been + 動詞-ing**。雖然很長，但任何主語都一樣！
  examples:
    - By June, I **will have been learning** the piano for two years.
  related: [future-perfect, present-perfect-continuous, twelve-tenses]

- id: what-is-tense
  question:
    en: What is a tense?
    zh: 甚麼是時態？
  phrasings:
    - tense
    - why do we need tenses
    - why does english have tenses
    - why do verbs change
    - 點解英文要有時態
    - 時態是什麼意思
    - 動詞為什麼要變
  answer:
    en: 'A **tense** shows **when** something happens: in the past, in the present or in the future.
      In English, the verb changes to show the time.'
    zh: '**時態**（tense）告訴我們事情在**甚麼時候**發生：過去、現在，還是將來。中文的動詞不用變，英文的動詞卻要跟着時間改變。'
  examples:
    - Yesterday I **played**.
    - Every day I **play**.
    - Tomorrow I **will play**.
  related: [twelve-tenses, choose-tense, present-simple]

- id: twelve-tenses
  question:
    en: What are the twelve tenses?
    zh: 英文有多少種時態？
  phrasings:
    - list all tenses
    - 12 tenses
    - twelve tenses
    - names of the tenses
    - kinds of tenses
    - all tenses
    - 有幾多個tense
    - 有幾種時態
    - 十二種時態
    - how many tenses
    - so many tenses
    - 咁多時態
    - 那麼多時態
  answer:
    en: 'We learn **12** tenses: three times (**Present, Past, Future**), each in four families (**Simple,
      Continuous, Perfect, Perfect Continuous**). Here are the four in the present:'
    zh: 我們會學 **12** 種時態：三個時間（**現在、過去、將來**），每個時間有四類（**簡單式、進行式、完成式、完成進行式**）。這是「現在」的四類：
  examples:
    - I **play**.
    - I **am playing**.
    - I **have played**.
    - I **have been playing**.
  related: [what-is-tense, learning-order, choose-tense]

- id: choose-tense
  question:
    en: How do I know which tense to use?
    zh: 怎樣知道要用哪個時態？
  phrasings:
    - choose the right tense
    - which tense
    - tips for tenses
    - how to tell the tense
    - identify tense
    - 怎麼判斷時態
    - 時態有什麼技巧
    - 時態好難
  answer:
    en: |-
      Ask two questions.
      1. **When** is it: past, present or future? Look for time words like yesterday, now and tomorrow.
      2. Is it a habit, **in progress**, or **already done**?
      You can also send me a sentence and ask what tense it is!
    zh: |-
      問自己兩個問題：
      1. 事情在**甚麼時候**發生？找找 yesterday、now、tomorrow 這些時間詞。
      2. 它是習慣、**正在進行**，還是**已經完成**？
      你也可以給我一個句子，問我是甚麼時態！
  examples:
    - I **swim** every Sunday.
    - I **am swimming** now.
    - I **swam** yesterday.
  related: [signal-words, present-simple-vs-continuous, present-perfect-vs-past-simple]

- id: learning-order
  tenseIds: [presentSimple]
  question:
    en: Which tense should I learn first?
    zh: 應該先學哪個時態？
  phrasings:
    - order to learn tenses
    - easiest tense
    - most important tense
    - hardest tense
    - 先學邊個tense
    - 哪個時態最重要
    - 最容易的時態
    - 最難的時態
  answer:
    en: Start with the **Present Simple**, then the **Present Continuous** and the **Past Simple**.
      People use these three all the time. The long perfect tenses are harder, so they can wait!
    zh: 先學 **Present Simple**（簡單現在式），再學 **Present Continuous**（現在進行式）和 **Past Simple**（簡單過去式）。這三個最常用。完成式比較難，可以遲些才學！
  examples:
    - I **eat**.
    - I **am eating**.
    - I **ate**.
  related: [present-simple, present-continuous, past-simple]

- id: continuous-family
  question:
    en: What does continuous mean?
    zh: 甚麼是進行式？
  phrasings:
    - continuous
    - continuous tense
    - progressive
    - is progressive the same as continuous
    - when to add ing
    - why add ing
    - 進行式的意思
    - 幾時要用進行式
  answer:
    en: '**Continuous** (also called progressive) means **in progress**: the action has started and
      is not finished. Every continuous tense uses a form of **be + verb-ing**.'
    zh: '**進行式**（continuous，也叫 progressive）表示動作**正在進行**：已經開始，還未做完。所有進行式都用 **be 動詞 + 動詞-ing**。'
  examples:
    - I **am drawing**.
    - I **was drawing**.
    - I **will be drawing**.
  related: [present-continuous, past-continuous, stative-verbs]

- id: perfect-family
  question:
    en: What does perfect mean in a tense?
    zh: 甚麼是完成式？
  phrasings:
    - perfect
    - perfect tense
    - why is it called perfect
    - 完成式的意思
    - 完成式點用
  answer:
    en: In grammar, **perfect** does not mean "very good". It means that something happens **before**
      another time. Every perfect tense uses a form of **have + past participle**.
    zh: 文法裏的 **perfect**（完成式）不是「完美」，而是說事情在某個時間**之前**發生。所有完成式都用 **have / has / had + 過去分詞**。
  examples:
    - I **have eaten**.
    - I **had eaten**.
    - I **will have eaten**.
  related: [present-perfect, past-perfect, past-participle]

- id: perfect-continuous-family
  question:
    en: What are the perfect continuous tenses?
    zh: 甚麼是完成進行式？
  phrasings:
    - perfect continuous
    - perfect continuous tense
    - been + ing
    - 完成進行式點用
  answer:
    en: The **perfect continuous** tenses tell **how long** an action goes on, up to a certain time.
      They use a form of **have + been + verb-ing**.
    zh: '**完成進行式**（perfect continuous）說一個動作到某個時間為止**持續了多久**。句式是 **have / has / had + been + 動詞-ing**。'
  examples:
    - I **have been waiting** for ten minutes.
  related: [present-perfect-continuous, past-perfect-continuous, future-perfect-continuous]

- id: facts
  tenseIds: [presentSimple]
  question:
    en: Which tense do I use for facts?
    zh: 說事實要用哪個時態？
  phrasings:
    - facts
    - general truth
    - always true
    - science facts tense
    - 真理用咩tense
    - 不變的事實
    - 自然現象用什麼時態
  answer:
    en: 'Use the **Present Simple** for **facts**: things that are always true, not only true right
      now.'
    zh: 說**事實**和真理，也就是一直都對的事，要用 **Present Simple**（簡單現在式）。
  examples:
    - The Earth **goes** round the sun.
    - Ice **melts** in hot weather.
  related: [present-simple, third-person-s, present-simple-vs-continuous]

- id: story-tense
  tenseIds: [pastSimple]
  question:
    en: Which tense do I use in a story or diary?
    zh: 寫故事或日記要用哪個時態？
  phrasings:
    - story tense
    - diary tense
    - tense for writing a story
    - tense for composition
    - once upon a time
    - 作文用咩tense
    - 寫日記用什麼時態
    - 講故事的時態
    - which tense for story
    - which tense for diary
  answer:
    en: Stories and diaries usually use the **Past Simple**, because the things have already happened.
      Keep the same tense all the way through, unless the time changes.
    zh: 故事和日記說的是已經發生的事，所以通常用 **Past Simple**（簡單過去式）。時間沒有改變，就不要轉時態。
  examples:
    - We **went** to the zoo and **saw** two pandas.
  related: [past-simple, past-simple-vs-continuous, sequence-words]

- id: present-for-future
  tenseIds: [presentContinuous]
  question:
    en: Can a present tense talk about the future?
    zh: 現在式可以說將來的事嗎？
  phrasings:
    - present continuous for future
    - present simple for future
    - timetable tense
    - future arrangements
    - present continuous with tomorrow
    - 現在進行式表示未來
    - 時間表用咩tense
  answer:
    en: Present tenses can talk about the future too. Use the **Present Continuous** for a plan
      that is already arranged, and the **Present Simple** for a timetable.
    zh: 現在式也可以說將來的事。已經安排好的計劃可以用 **Present Continuous**（現在進行式）；時間表上的事可以用 **Present Simple**（簡單現在式）。
  examples:
    - We **are visiting** Grandma tomorrow.
    - The train **leaves** at nine tomorrow.
  related: [going-to, will-vs-going-to, future-simple]

- id: going-to
  tenseIds: [futureSimple]
  question:
    en: How do I use 'be going to'?
    zh: be going to 怎樣用？
  phrasings:
    - going to
    - be going to
    - gonna
    - which tense for plans
    - going to 點用
    - 計劃用什麼時態
    - talk about plans
    - future plans
  answer:
    en: Use **am / is / are going to + base verb** for a future **plan**, or when you can see that
      something is about to happen. "Gonna" is a relaxed way of saying it; write "going to".
    zh: '**am / is / are going to + 動詞原形**用來說將來的**計劃**，或者看得出快要發生的事。gonna 是口語，寫作時要寫 going to。'
  examples:
    - I **am going to bake** a cake on Saturday.
    - Look at the clouds! It **is going to rain**.
  related: [will-vs-going-to, future-simple, future-signals]

- id: used-to
  tenseIds: [pastSimple]
  question:
    en: What does 'used to' mean?
    zh: used to 是甚麼意思？
  phrasings:
    - used to
    - past habits
    - used to 點用
    - 以前的習慣
  answer:
    en: '**Used to + base verb** tells about something that was true or was a habit in the past, but
      is **not any more**.'
    zh: '**used to + 動詞原形**表示以前常常做，或者以前是這樣，但**現在不是了**。'
  examples:
    - I **used to live** in Sha Tin.
    - '**Did** you **use to** have a pet?'
  related: [past-simple, would, irregular-verbs]

- id: stative-verbs
  tenseIds: [presentSimple]
  question:
    en: Which verbs do not usually take -ing?
    zh: 哪些動詞通常不用進行式？
  phrasings:
    - stative verbs
    - state verbs
    - verbs with no continuous
    - i am knowing
    - i am liking
    - i am wanting
    - verbs that cannot add ing
    - 狀態動詞
    - 邊啲動詞唔可以加ing
    - 不能用進行式的動詞
  answer:
    en: 'Some verbs tell about a feeling or a thought, not an action: **know, like, want, need, believe,
      understand**. We usually keep them in a simple tense, even for now.'
    zh: 有些動詞說的是感覺或想法，不是動作，例如 **know、like、want、need、believe、understand**。就算說現在，通常也用簡單式，不用進行式。
  examples:
    - I **know** this song.
    - She **wants** an ice cream now.
  related: [present-simple-vs-continuous, continuous-family, like-ing]
