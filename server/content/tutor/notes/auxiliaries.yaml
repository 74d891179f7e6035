- id: has-have
  tenseIds: [presentSimple]
  question:
    en: When do I use 'has'?
    zh: 甚麼時候用 has？
  phrasings:
    - has
    - have
    - has or have
    - he have or he has
    - has 同 have 點分
    - 幾時用 have
    - have been or has been
    - sometimes have sometimes has
  answer:
    en: |-
      Use **has** with **he, she, it** or one person or thing.
      Use **have** with **I, you, we, they** or more than one.
      After does or doesn't, go back to **have**.
    zh: |-
      主語是 **he、she、it** 或單數（一個人、一樣東西），用 **has**。
      主語是 **I、you、we、they** 或複數，用 **have**。
      does 和 doesn't 後面要用原形 **have**。
  examples:
    - She **has** a cat.
    - They **have** a dog.
    - He doesn't **have** a pet.
  related: [had, have-got, third-person-s]

- id: had
  tenseIds: [pastSimple]
  question:
    en: When do I use 'had'?
    zh: 甚麼時候用 had？
  phrasings:
    - had
    - has have had
    - have or had
    - has or had
    - had 同 have 點分
  answer:
    en: '**Have** and **has** are for the present. **Had** is their **past** form, and it is the same
      for every subject. **Had + past participle** makes the Past Perfect.'
    zh: '**have** 和 **has** 用於現在；**had** 是它們的**過去式**，任何主語都一樣。**had + 過去分詞**就是 Past Perfect（過去完成式）。'
  examples:
    - I **have** a cold today.
    - I **had** a cold last week.
  related: [has-have, past-perfect, have-had]

- id: have-had
  tenseIds: [presentPerfect]
  question:
    en: Why do we say 'had had'?
    zh: 為甚麼會有 had had？
  phrasings:
    - had had
    - have had together
    - two hads
    - 兩個 had
    - 點解有 had had
  answer:
    en: The first word is the **helping verb**. The second **had** is the past participle of the main
      verb "have". It looks funny, but it is right!
    zh: 第一個字是**助動詞**，第二個 **had** 是主要動詞 have 的過去分詞。看起來有點怪，但是對的！
  examples:
    - I **have had** lunch.
    - I wasn't hungry because I **had had** lunch.
  related: [had, present-perfect, past-perfect]

- id: have-got
  tenseIds: [presentSimple]
  question:
    en: What does 'have got' mean?
    zh: have got 是甚麼意思？
  phrasings:
    - have got
    - has got
    - have or have got
    - have got 同 have 有咩分別
  answer:
    en: '**Have got** means the same as **have** when something is yours. Use **has got** with he,
      she and it. It is common in British English.'
    zh: 表示「擁有」時，**have got** 和 **have** 意思一樣。he、she、it 用 **has got**。英式英語常常這樣說。
  examples:
    - I **have got** a new bike.
    - '**Has** she **got** a sister?'
  related: [has-have, there-is-vs-have, do-does]

- id: am-is-are
  tenseIds: [presentSimple]
  question:
    en: When do I use am, is and are?
    zh: 甚麼時候用 am、is、are？
  phrasings:
    - is or are
    - am or is
    - am or are
    - am
    - is
    - are
    - is 同 are 點分
    - 幾時用 am is are
    - am after i
    - is after he
    - are after they
    - i am
    - he is
    - they are
  answer:
    en: |-
      **I** → **am**
      **He, she, it** or one thing (singular) → **is**
      **You, we, they** or more than one (plural) → **are**
    zh: |-
      **I** → **am**
      **he、she、it** 或單數 → **is**
      **you、we、they** 或複數 → **are**
  examples:
    - I **am** eight.
    - The cat **is** sleepy.
    - The cats **are** sleepy.
  related: [was-were, be-verb, be-vs-do]

- id: was-were
  tenseIds: [pastSimple]
  question:
    en: Was or were?
    zh: was 還是 were？
  phrasings:
    - was
    - were
    - difference between was and were
    - i was or i were
    - they was or they were
    - was 同 were 點分
    - was were
  answer:
    en: |-
      Both are the past of **be**.
      **I, he, she, it** or one thing (singular) → **was**
      **You, we, they** or more than one (plural) → **were**
    zh: |-
      兩個都是 **be** 的過去式。
      **I、he、she、it** 或單數 → **was**
      **you、we、they** 或複數 → **were**
  examples:
    - I **was** at home yesterday.
    - They **were** at the park.
  related: [am-is-are, you-were, past-continuous]

- id: is-vs-was
  tenseIds: [pastSimple]
  question:
    en: Is or was?
    zh: is 和 was 有甚麼分別？
  phrasings:
    - are or were
    - am or was
    - is was are were
    - is 同 was 點分
    - are 同 were
  answer:
    en: '**Am, is** and **are** are for **now**. **Was** and **were** are for the **past**. Am and
      is become **was**; are becomes **were**.'
    zh: '**am、is、are** 說**現在**，**was、were** 說**過去**。am 和 is 變成 **was**，are 變成 **were**。'
  examples:
    - It **is** sunny today.
    - It **was** rainy yesterday.
  related: [was-were, am-is-are, past-simple]

- id: you-were
  question:
    en: Why does 'you' take 'are' and 'were'?
    zh: 為甚麼 you 要配 are 和 were？
  phrasings:
    - you were
    - you are
    - you was or you were
    - you is or you are
    - you were for one person
    - you are one person
    - you 一個人點解用 are
    - you 是單數還是複數
  answer:
    en: '**You** always takes **are** and **were**, whether it means one person or many. Long ago
      "you" was only plural, and it kept its plural verbs.'
    zh: '**you** 不論是「你」還是「你們」，都一定配 **are** 和 **were**。很久以前 you 只表示複數，所以一直沿用複數動詞。'
  examples:
    - '**You are** my best friend.'
    - '**You were** all very kind.'
  related: [was-were, am-is-are, if-i-were]

- id: be-verb
  question:
    en: What is the verb 'be'?
    zh: 甚麼是 be 動詞？
  phrasings:
    - be
    - verb to be
    - be verb
    - forms of be
    - linking verb
    - be動詞有哪些
    - 連繫動詞
  answer:
    en: |-
      **Be** tells who, how or where someone is. It has many forms:
      Present: **am, is, are**
      Past: **was, were**
      Others: **be, been, being**
    zh: |-
      **be 動詞**用來說「是誰、怎麼樣、在哪裏」，它有很多形式：
      現在：**am、is、are**
      過去：**was、were**
      其他：**be、been、being**
  examples:
    - I **am** happy.
    - We **were** at school.
  related: [am-is-are, was-were, been-being]

- id: been-being
  question:
    en: Been or being?
    zh: been 和 being 有甚麼分別？
  phrasings:
    - been
    - being
    - be been being
    - have been
    - has been
    - had been
    - been 同 being 點分
    - verb after have been
  answer:
    en: |-
      **Been** comes after **have, has** or **had**.
      **Being** usually comes after **am, is, are, was** or **were**.
      **Be** comes after will, can or to.
    zh: |-
      **been** 跟在 **have、has、had** 後面。
      **being** 通常跟在 **am、is、are、was、were** 後面。
      **be** 跟在 will、can、to 後面。
  examples:
    - I have **been** busy.
    - You are **being** silly!
  related: [be-verb, present-perfect, continuous-family]

- id: do-does
  tenseIds: [presentSimple]
  question:
    en: Do or does?
    zh: do 還是 does？
  phrasings:
    - does
    - do
    - difference between do and does
    - do 同 does 點分
    - 幾時用 does
    - does she not do she
  answer:
    en: |-
      Use **does** with **he, she, it** or one person or thing.
      Use **do** with **I, you, we, they** or more than one.
      The verb after them is always the base form.
    zh: |-
      **he、she、it** 或單數用 **does**。
      **I、you、we、they** 或複數用 **do**。
      後面的動詞一定用原形。
  examples:
    - '**Do** you like noodles?'
    - '**Does** she like noodles?'
  related: [does-base-verb, dont-doesnt, did]

- id: dont-doesnt
  tenseIds: [presentSimple]
  question:
    en: Don't or doesn't?
    zh: don't 還是 doesn't？
  phrasings:
    - doesn't
    - don't
    - he don't or he doesn't
    - present simple negative
    - don't doesn't didn't
    - don't or didn't
    - 現在式否定句
    - don't 同 doesn't 點分
  answer:
    en: Use **doesn't** with **he, she, it**. Use **don't** with **I, you, we, they**. For the past,
      everyone uses **didn't**. The next verb is always the base form.
    zh: "**he、she、it** 用 **doesn't**；**I、you、we、they** 用 **don't**。說過去的事，全部用 **didn't**。後面的動詞一定用原形。"
  examples:
    - I **don't like** onions.
    - He **doesn't like** onions.
  related: [do-does, does-base-verb, negatives]

- id: did
  tenseIds: [pastSimple]
  question:
    en: When do I use 'did'?
    zh: 甚麼時候用 did？
  phrasings:
    - did
    - didn't
    - do or did
    - do does did
    - does or did
    - past simple question
    - past simple negative
    - 過去式問句
    - 過去式否定句
    - did 同 do 點分
    - did in questions
  answer:
    en: "**Did** is the past of **do** and **does**. It makes Past Simple questions and negatives\
      \ (**didn't**), for every subject. The next verb is the base form."
    zh: "**did** 是 **do** 和 **does** 的過去式，用來造 Past Simple（簡單過去式）的問句和否定句（**didn't**），任何主語都一樣。後面的動詞用原形。"
  examples:
    - '**Did** you **sleep** well?'
    - I **didn't hear** the bell.
  related: [did-base-verb, do-does, did-vs-was]

- id: did-base-verb
  tenseIds: [pastSimple]
  question:
    en: Which verb form comes after 'did'?
    zh: did 後面的動詞用甚麼形式？
  phrasings:
    - verb after did
    - verb after didn't
    - no past tense after did
    - past tense after didn't
    - add ed after did
    - did base form
    - did 後面用原形
    - didn't 後面要唔要過去式
    - did 之後加 ed
    - past tense after did
  answer:
    en: After **did** or **didn't**, use the **base form**. "Did" already shows the past, so the main
      verb does not show it again.
    zh: "**did** 或 **didn't** 後面要用動詞**原形**。did 已經表示了過去，主要動詞就不用再變。"
  examples:
    - '**Did** she **eat** it?'
    - She **didn't eat** it.
  related: [did, does-base-verb, base-form]

- id: does-base-verb
  tenseIds: [presentSimple]
  question:
    en: Which verb form comes after 'does'?
    zh: does 後面的動詞用甚麼形式？
  phrasings:
    - verb after does
    - verb after doesn't
    - add s after does
    - no s after doesn't
    - does base form
    - verb after do
    - doesn't 後面使唔使加 s
    - does 後面用原形
    - does 後面的動詞
  answer:
    en: After **do, does** or **doesn't**, use the **base form**, with no -s. "Does" has already taken
      the -s!
    zh: "**do、does** 或 **doesn't** 後面要用動詞**原形**，不用加 -s，因為 does 已經把 -s 拿走了！"
  examples:
    - '**Does** he **play** chess?'
    - He **doesn't play** chess.
  related: [do-does, did-base-verb, third-person-s]

- id: did-vs-was
  tenseIds: [pastSimple]
  question:
    en: Did or was?
    zh: did 和 was 有甚麼分別？
  phrasings:
    - did or were
    - didn't or wasn't
    - did you or were you
    - did 同 was 點分
  answer:
    en: Use **did** with a verb like run or want, in its base form. Use **was** or **were** with
      an adjective, a place or a verb-ing.
    zh: 後面是動詞原形，用 **did**。後面是形容詞、地點或動詞-ing，用 **was** 或 **were**。
  examples:
    - '**Did** you **run**?'
    - '**Were** you **tired**?'
  related: [did, was-were, be-vs-do]

- id: did-vs-have
  tenseIds: [presentPerfect]
  question:
    en: "'Did you' or 'have you'?"
    zh: did you 和 have you 有甚麼分別？
  phrasings:
    - did or have
    - didn't or haven't
    - did 同 have 點分
  answer:
    en: '**Did you + base verb** asks about a finished time. **Have you + past participle** asks about
      any time up to now.'
    zh: '**Did you + 動詞原形**問已經結束的時間。**Have you + 過去分詞**問到現在為止有沒有做過。'
  examples:
    - '**Did you see** the moon last night?'
    - '**Have you seen** my ruler?'
  related: [present-perfect-vs-past-simple, did, ever-never]

- id: be-vs-do
  tenseIds: [presentSimple]
  question:
    en: "'Are you' or 'do you'?"
    zh: are you 和 do you 有甚麼分別？
  phrasings:
    - do or are
    - is or does
    - be or do
    - isn't or doesn't
    - don't or am not
    - be verb or action verb
    - be動詞和一般動詞
    - 問句用 do 定 are
  answer:
    en: Use **do / does** with an action or feeling verb, like play or like. Use **am / is / are**
      with an adjective, a noun, a place or a verb-ing.
    zh: 後面是一般動詞（例如 play、like），用 **do / does**。後面是形容詞、名詞、地點或動詞-ing，用 **am / is / are**。
  examples:
    - '**Do you like** cats?'
    - '**Are you** hungry?'
  related: [do-does, am-is-are, be-with-verb]

- id: be-with-verb
  tenseIds: [presentContinuous]
  question:
    en: Can I put 'am' before a base verb?
    zh: am 後面可以直接加動詞原形嗎？
  phrasings:
    - verb after am is are
    - verb after is
    - verb after was
    - verb after be
    - two verbs in one sentence
    - be動詞後面加動詞
    - 一句可以有兩個動詞嗎
    - verb after am
    - verb after are
  answer:
    en: 'Don''t put am, is or are straight before a base verb. Choose one: the verb **alone** for
      a habit, or **am / is / are + verb-ing** for now. To join two action verbs, use **to** or
      **and**.'
    zh: am、is、are 後面不能直接加動詞原形。說習慣，只用**動詞**；說正在做，用 **am / is / are + 動詞-ing**。要連接兩個動作，可以用 **to** 或 **and**。
  examples:
    - I **go** to school every day.
    - I **am going** to school now.
  related: [be-vs-do, present-continuous, present-simple]

- id: helping-verbs
  question:
    en: Which words are helping verbs?
    zh: 甚麼是助動詞？
  phrasings:
    - auxiliary verb
    - auxiliary
    - main verb
    - helping verb or main verb
    - 助動詞有哪些
    - 主要動詞
  answer:
    en: A **helping verb** (auxiliary) works with the **main verb** to make a tense, a question or
      a negative. The big three are **be, do** and **have**. Will and can help too.
    zh: '**助動詞**（helping verb）幫助**主要動詞**組成時態、問句或否定句。最常見的是 **be、do、have**，還有 will、can 等。'
  examples:
    - She **is** reading.
    - '**Do** you swim?'
    - We **have** finished.
  related: [be-verb, do-does, modals]

- id: have-participle
  tenseIds: [presentPerfect]
  question:
    en: Which verb form comes after 'have'?
    zh: have 後面的動詞用甚麼形式？
  phrasings:
    - verb after has
    - verb after had
    - verb after haven't
    - past participle after have
    - has 後面加咩
    - had 後面的動詞
    - haven't
    - hasn't
  answer:
    en: 'When **have, has** or **had** is a helping verb, the next verb is the **past participle**:
      eaten, gone, played.'
    zh: '**have、has、had** 做助動詞時，後面的動詞要用**過去分詞**，例如 eaten、gone、played。'
  examples:
    - She has **gone** home.
    - We haven't **eaten** yet.
  related: [past-participle, present-perfect, has-have]

- id: will-base-verb
  tenseIds: [futureSimple]
  question:
    en: Which verb form comes after 'will'?
    zh: will 後面的動詞用甚麼形式？
  phrasings:
    - verb after will
    - add s after will
    - will base form
    - will + ing
    - will to
    - will 後面使唔使加 s
    - will 後面用原形
    - add ed after will
    - add ing after will
  answer:
    en: "After **will** or **won't**, use the **base form**: no -s, no -ed and no \"to\"."
    zh: "**will** 或 **won't** 後面用動詞**原形**：不用加 -s、-ed，也不用加 to。"
  examples:
    - She **will come** soon.
    - He **won't be** late.
  related: [future-simple, wont, modal-base-verb]

- id: wont
  tenseIds: [futureSimple]
  question:
    en: What does 'won't' mean?
    zh: won't 是甚麼意思？
  phrasings:
    - won't
    - will not
    - willn't
    - short form of will not
    - future simple negative
    - won't or want
    - will 的否定
    - will not 縮寫
  answer:
    en: "**Won't** is short for **will not**. It says that something is not going to happen. There\
      \ is no such word as \"willn't\"!"
    zh: "**won't** 是 **will not** 的縮寫，意思是「不會」。英文沒有 willn't 這個字！"
  examples:
    - I **won't** forget.
    - It **won't** rain tomorrow.
  related: [will-base-verb, contractions, future-simple]

- id: there-is-are
  tenseIds: [presentSimple]
  question:
    en: There is or there are?
    zh: there is 還是 there are？
  phrasings:
    - there is
    - there are
    - there be
    - there is 同 there are 點分
  answer:
    en: |-
      Look at the noun that comes next.
      One thing (singular) or something you can't count → **there is**
      More than one (plural) → **there are**
    zh: |-
      看看後面的名詞。
      單數或不可數 → **there is**
      複數（兩個或以上）→ **there are**
  examples:
    - '**There is** a bird in the tree.'
    - '**There are** five birds in the tree.'
  related: [there-was-were, there-is-vs-have, am-is-are]

- id: there-was-were
  tenseIds: [pastSimple]
  question:
    en: There was or there were?
    zh: there was 還是 there were？
  phrasings:
    - there was
    - there were
    - there is in the past
    - there is 的過去式
    - there was 同 there were 點分
  answer:
    en: They are the past of "there is" and "there are". Use **there was** for one thing or something
      you can't count, and **there were** for more than one.
    zh: 它們是 there is 和 there are 的過去式。單數或不可數用 **there was**，複數用 **there were**。
  examples:
    - '**There was** a storm last night.'
    - '**There were** ten candles on the cake.'
  related: [there-is-are, was-were, past-simple]

- id: there-is-vs-have
  tenseIds: [presentSimple]
  question:
    en: "'There is' or 'have'?"
    zh: there is 和 have 有甚麼分別？
  phrasings:
    - there have
    - there has
    - there are or have
    - 「有」用 there is 定 have
    - 點解唔可以講 there have
  answer:
    en: Use **have / has** when something belongs to someone. Use **there is / there are** to say
      that something is in a place. Don't say "there have a park".
    zh: 中文都是「有」，英文卻不同：某人**擁有**東西用 **have / has**；某個地方**有**東西用 **there is / there are**。不要說 there have
      a park。
  examples:
    - I **have** two pens.
    - '**There are** two pens on the desk.'
  related: [there-is-are, has-have, have-got]

- id: third-person-s
  tenseIds: [presentSimple]
  question:
    en: When does a verb need -s?
    zh: 動詞甚麼時候要加 s？
  phrasings:
    - add s to verb
    - why add s
    - he she it add s
    - add s
    - subject verb agreement
    - third person s
    - verb with s
    - 第三人稱單數加 s
    - 點解動詞要加 s
    - 主謂一致
    - add s after he
    - add s after she
    - he add s
    - 動詞幾時加 s
    - do not add s after i you we they
    - like or likes
    - plays or play
    - he she it verb
    - he she it 後面動詞
    - i get s
  answer:
    en: In the **Present Simple**, add **-s** or **-es** when the subject is **he, she, it** or one
      person or thing. Don't add it for I, you, we or they.
    zh: 在 **Present Simple**（簡單現在式），主語是 **he、she、it** 或單數（第三人稱單數）時，動詞要加 **-s** 或 **-es**。I、you、we、they
      不用加。
  examples:
    - I **like** milk.
    - My cat **likes** milk.
  related: [s-es-spelling, third-person, does-base-verb]

- id: third-person
  question:
    en: What is the third person singular?
    zh: 甚麼是第三人稱單數？
  phrasings:
    - third person
    - first person
    - second person
    - first second third person
    - 第一人稱
    - 第二人稱
    - 人稱
  answer:
    en: '**First person** is the speaker: I, we. **Second person** is the listener: you. **Third person**
      is anyone else. **Third person singular** means just one of them: he, she, it, Mia, the dog.'
    zh: '**第一人稱**是說話的人（I、we），**第二人稱**是聽的人（you），其他都是**第三人稱**。**第三人稱單數**就是只有一個：he、she、it、Mia、the dog。'
  examples:
    - '**Mia** sings.'
    - '**The dog** barks.'
  related: [third-person-s, subject-pronouns, has-have]

- id: and-subject
  tenseIds: [presentSimple]
  question:
    en: Do two people joined by 'and' take 'is' or 'are'?
    zh: 用 and 連接兩個人，要用 is 還是 are？
  phrasings:
    - two people is or are
    - two subjects
    - two names is or are
    - 兩個人用 is 定 are
    - 兩個主語
  answer:
    en: Two people or things joined by **and** are **plural**, like "they". Use **are, were, have**
      and **do**, and don't add -s to the verb.
    zh: 用 **and** 連接的兩個人或東西是**複數**，和 they 一樣。要用 **are、were、have、do**，動詞不用加 -s。
  examples:
    - Ben and Mia **are** friends.
    - My sister and I **like** pizza.
  related: [am-is-are, everyone-is, and-i]

- id: everyone-is
  tenseIds: [presentSimple]
  question:
    en: Is 'everyone' singular or plural?
    zh: everyone 是單數還是複數？
  phrasings:
    - everyone is or are
    - everybody is or are
    - everyone has or have
    - nobody is or are
    - someone is or are
    - everything is or are
    - everyone
    - everybody
    - everyone 後面用 is 定 are
  answer:
    en: '**Everyone, everybody, everything, someone** and **nobody** are **singular**. Use is, was,
      has, or a verb with -s.'
    zh: '**everyone、everybody、everything、someone、nobody** 都當作**單數**，要用 is、was、has，或者加 -s 的動詞。'
  examples:
    - Everyone **is** here.
    - Everybody **likes** holidays.
  related: [and-subject, someone-anyone, each-every]

- id: people-are
  question:
    en: Is 'people' singular or plural?
    zh: people 是單數還是複數？
  phrasings:
    - people is or are
    - children is or are
    - police is or are
    - people
    - person or people
    - people 加唔加 s
    - people 後面用 is 定 are
    - police plural
    - people plural
  answer:
    en: '**People, children** and **police** are **plural**, even with no -s. Use are, were and have.
      One of the people is a **person**.'
    zh: '**people、children、police** 雖然沒有 -s，卻是**複數**，要用 are、were、have。一個人是 a **person**。'
  examples:
    - The people **are** friendly.
    - The children **have** a ball.
  related: [irregular-plurals, everyone-is, group-nouns]

- id: group-nouns
  question:
    en: Does 'family' take 'is' or 'are'?
    zh: family 要用 is 還是 are？
  phrasings:
    - my family is or are
    - team is or are
    - class is or are
    - family singular or plural
    - family 係單數定複數
  answer:
    en: Use **is** when you mean the group as one whole. British English also allows **are** when
      you think of the people in it. **Is** is the safe choice.
    zh: 把 family、team、class 看成一個整體時用 **is**。英式英語想着裏面每個人時，也可以用 **are**。用 **is** 最穩妥。
  examples:
    - My family **is** big.
    - Our team **is** winning.
  related: [people-are, collective-nouns, am-is-are]
