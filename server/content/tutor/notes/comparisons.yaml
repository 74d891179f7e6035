- id: present-simple-vs-continuous
  tenseIds: [presentSimple, presentContinuous]
  question:
    en: Present Simple or Present Continuous?
    zh: 簡單現在式和現在進行式有甚麼分別？
  phrasings:
    - difference between present simple and present continuous
    - 現在式同現在進行式點分
  answer:
    en: |-
      **Present Simple** is for habits and facts: things that happen again and again.
      **Present Continuous** (am / is / are + verb-ing) is for something happening **now**.
      Ask yourself: "every day" or "right now"?
    zh: |-
      **Present Simple**（簡單現在式）說習慣和事實。
      **Present Continuous**（現在進行式，am / is / are + 動詞-ing）說現在**正在**做的事。
      問問自己：是「每天」，還是「這一刻」？
  examples:
    - I **read** every night.
    - I **am reading** now.
  related: [present-simple, present-continuous, stative-verbs]

- id: past-simple-vs-continuous
  tenseIds: [pastSimple, pastContinuous]
  question:
    en: Past Simple or Past Continuous?
    zh: 簡單過去式和過去進行式有甚麼分別？
  phrasings:
    - difference between past simple and past continuous
    - 過去式同過去進行式點分
    - was doing or did
  answer:
    en: |-
      **Past Simple** is for an action that **finished**.
      **Past Continuous** (was / were + verb-ing) is for an action that was **in the middle of** happening.
      Together, the long action is continuous and the short one that cuts in is simple.
    zh: |-
      **Past Simple**（簡單過去式）說已經**結束**的事。
      **Past Continuous**（過去進行式，was / were + 動詞-ing）說當時**正在**做的事。
      兩個一起用時，較長的動作用進行式，突然發生的用簡單式。
  examples:
    - I **was having** a bath when the phone **rang**.
  related: [when-while, past-continuous, past-simple]

- id: present-perfect-vs-past-simple
  tenseIds: [presentPerfect, pastSimple]
  question:
    en: Present Perfect or Past Simple?
    zh: 現在完成式和簡單過去式有甚麼分別？
  phrasings:
    - difference between present perfect and past simple
    - 現在完成式同過去式點分
  answer:
    en: |-
      **Past Simple** is for a **finished** time, like yesterday or last year. It is over.
      **Present Perfect** (have / has + past participle) joins the past to **now**: it still matters, or it is still true. Do not use it with a finished time.
    zh: |-
      **Past Simple**（簡單過去式）說已經**結束**的時間，例如 yesterday、last year。
      **Present Perfect**（現在完成式，have / has + 過去分詞）和**現在**有關：結果還在，或者情況仍然繼續。它不能和已結束的時間一起用。
  examples:
    - I **lost** my hat yesterday.
    - I **have lost** my hat. I can't find it!
  related: [present-perfect, ago, since-for]

- id: past-perfect-vs-past-simple
  tenseIds: [pastPerfect, pastSimple]
  question:
    en: Past Perfect or Past Simple?
    zh: 過去完成式和簡單過去式有甚麼分別？
  phrasings:
    - difference between past perfect and past simple
    - 過去完成式同過去式點分
    - had done or did
  answer:
    en: Both are about the past. The **Past Simple** tells things in the order that they happened.
      The **Past Perfect** (had + past participle) steps back to something that happened **earlier**.
    zh: 兩個都說過去。按先後次序說，用 **Past Simple**（簡單過去式）就可以；要回頭說**更早**發生的事，就用 **Past Perfect**（過去完成式，had + 過去分詞）。
  examples:
    - When I **got** home, Dad **had cooked** dinner.
  related: [past-perfect, by-the-time, before-after]

- id: present-perfect-vs-past-perfect
  tenseIds: [presentPerfect, pastPerfect]
  question:
    en: Present Perfect or Past Perfect?
    zh: 現在完成式和過去完成式有甚麼分別？
  phrasings:
    - difference between present perfect and past perfect
    - 現在完成式同過去完成式點分
  answer:
    en: |-
      **Present Perfect** (have / has + past participle) looks back from **now**.
      **Past Perfect** (had + past participle) looks back from a moment in the **past** to something even earlier.
    zh: |-
      **Present Perfect**（現在完成式，have / has + 過去分詞）從**現在**回頭看。
      **Past Perfect**（過去完成式，had + 過去分詞）從**過去**某一刻回頭看更早的事。
  examples:
    - I am full. I **have eaten**.
    - I was full. I **had eaten**.
  related: [present-perfect, past-perfect, had]

- id: present-perfect-vs-continuous
  tenseIds: [presentPerfect, presentPerfectContinuous]
  question:
    en: Present Perfect or Present Perfect Continuous?
    zh: 現在完成式和現在完成進行式有甚麼分別？
  phrasings:
    - difference between present perfect and present perfect continuous
    - 現在完成式同現在完成進行式點分
  answer:
    en: |-
      **Present Perfect** (have / has + past participle) tells the **result**: what is finished, or how many.
      **Present Perfect Continuous** (have / has been + verb-ing) tells about the activity and **how long**. It may still be going on.
    zh: |-
      **Present Perfect**（現在完成式，have / has + 過去分詞）着重**結果**：完成了甚麼、做了多少。
      **Present Perfect Continuous**（現在完成進行式，have / has been + 動詞-ing）着重**持續**了多久，可能仍然在做。
  examples:
    - I **have drawn** three pictures.
    - I **have been drawing** all morning.
  related: [present-perfect, present-perfect-continuous, since-for]

- id: present-vs-past-simple
  tenseIds: [presentSimple, pastSimple]
  question:
    en: Present Simple or Past Simple?
    zh: 簡單現在式和簡單過去式有甚麼分別？
  phrasings:
    - difference between present simple and past simple
    - present or past
    - 現在式同過去式點分
  answer:
    en: |-
      **Present Simple** is for habits and facts that are true **now**.
      **Past Simple** is for things that **finished** in the past. Most verbs add -ed.
      The time words help you choose.
    zh: |-
      **Present Simple**（簡單現在式）說**現在**的習慣和事實。
      **Past Simple**（簡單過去式）說過去已經**結束**的事，大部分動詞加 -ed。
      看看時間詞就知道用哪個。
  examples:
    - I **walk** to school every day.
    - I **walked** to school yesterday.
  related: [present-simple, past-simple, signal-words]

- id: present-vs-past-continuous
  tenseIds: [presentContinuous, pastContinuous]
  question:
    en: Present Continuous or Past Continuous?
    zh: 現在進行式和過去進行式有甚麼分別？
  phrasings:
    - difference between present continuous and past continuous
    - 現在進行式同過去進行式點分
  answer:
    en: |-
      Both are for an action in progress.
      **Present Continuous** (am / is / are + verb-ing): it is happening **now**.
      **Past Continuous** (was / were + verb-ing): it was happening at a moment in the **past**.
    zh: |-
      兩個都說正在進行的動作。
      **Present Continuous**（現在進行式，am / is / are + 動詞-ing）：**現在**正在做。
      **Past Continuous**（過去進行式，was / were + 動詞-ing）：**過去**某一刻正在做。
  examples:
    - She **is singing** now.
    - She **was singing** at noon yesterday.
  related: [present-continuous, past-continuous, was-were]

- id: future-simple-vs-continuous
  tenseIds: [futureSimple, futureContinuous]
  question:
    en: Future Simple or Future Continuous?
    zh: 簡單將來式和將來進行式有甚麼分別？
  phrasings:
    - difference between future simple and future continuous
    - 將來式同將來進行式點分
  answer:
    en: |-
      **Future Simple** (will + base verb) says that something will happen.
      **Future Continuous** (will be + verb-ing) says that you will be **in the middle of** it at that time.
    zh: |-
      **Future Simple**（簡單將來式，will + 動詞原形）說事情將會發生。
      **Future Continuous**（將來進行式，will be + 動詞-ing）說到了那一刻，事情**正在**進行。
  examples:
    - I **will call** you tonight.
    - At ten tonight, I **will be sleeping**.
  related: [future-simple, future-continuous, will-vs-going-to]

- id: future-simple-vs-perfect
  tenseIds: [futureSimple, futurePerfect]
  question:
    en: Future Simple or Future Perfect?
    zh: 簡單將來式和將來完成式有甚麼分別？
  phrasings:
    - difference between future simple and future perfect
    - 將來式同將來完成式點分
  answer:
    en: |-
      **Future Simple** (will + base verb) says that something will happen at a future time.
      **Future Perfect** (will have + past participle) says that it will **already** be done **before** that time.
    zh: |-
      **Future Simple**（簡單將來式，will + 動詞原形）說事情會在將來發生。
      **Future Perfect**（將來完成式，will have + 過去分詞）說在那個時間**之前**，事情**已經**完成。
  examples:
    - I **will eat** at seven.
    - By eight, I **will have eaten**.
  related: [future-simple, future-perfect, by-the-time]

- id: will-vs-going-to
  tenseIds: [futureSimple]
  question:
    en: Will or going to?
    zh: will 和 going to 有甚麼分別？
  phrasings:
    - difference between will and be going to
    - will 同 going to 點分
  answer:
    en: |-
      Use **be going to** for a **plan** you made earlier, or something you can see coming.
      Use **will** for something you **decide** right now, a promise or a guess. Often both are fine.
    zh: |-
      早已**計劃**好，或者看得出快要發生的事，用 **be going to**。
      當場才**決定**的事、承諾或猜想，用 **will**。很多時候兩個都可以。
  examples:
    - I **am going to visit** Grandpa on Sunday.
    - That bag looks heavy. I **will carry** it!
  related: [going-to, future-simple, present-for-future]

- id: been-vs-gone
  tenseIds: [presentPerfect]
  question:
    en: "'Has been to' or 'has gone to'?"
    zh: has been to 和 has gone to 有甚麼分別？
  phrasings:
    - been or gone
    - have been to or have gone to
    - have been to
    - has gone to
    - been 同 gone 點分
    - 去過 去了
  answer:
    en: |-
      **Has been to** means someone went there and **came back**.
      **Has gone to** means someone went and is **still there**, or on the way.
    zh: |-
      **has been to** 是「去過」，人已經**回來**了。
      **has gone to** 是「去了」，人**還未回來**。
  examples:
    - Mia **has been to** Japan twice.
    - Dad isn't here. He **has gone to** work.
  related: [present-perfect, ever-never, been-being]

- id: past-vs-participle
  question:
    en: Past tense or past participle?
    zh: 過去式和過去分詞有甚麼分別？
  phrasings:
    - difference between past simple and past participle
    - v2 or v3
    - 過去式同pp點分
  answer:
    en: |-
      The **past form** (ate, went) works **alone**, in the Past Simple.
      The **past participle** (eaten, gone) needs a helping verb, like **have, has** or **had**.
      For regular verbs they look the same: played, played.
    zh: |-
      **過去式**（ate、went）可以**自己**做句子的動詞。
      **過去分詞**（eaten、gone）前面要有 **have、has、had** 等助動詞。
      規則動詞的兩個形式是一樣的：played、played。
  examples:
    - I **ate** the cake.
    - I **have eaten** the cake.
  related: [past-participle, irregular-verbs, present-perfect-vs-past-simple]
