- id: pronouns
  question:
    en: What is a pronoun?
    zh: 甚麼是代名詞？
  phrasings:
    - pronoun
    - personal pronouns
    - 代詞
    - 人稱代名詞
  answer:
    en: "A **pronoun** takes the place of a noun, so you don't have to repeat it: **I, you, he, she,\
      \ it, we, they**."
    zh: '**代名詞**（pronoun）用來代替名詞，不用重複說：**I、you、he、she、it、we、they**。'
  examples:
    - Mia has a cat. **She** loves **it**.
  related: [subject-pronouns, possessive-pronouns, reflexive-pronouns]

- id: subject-pronouns
  question:
    en: I or me? He or him?
    zh: I 和 me、he 和 him 有甚麼分別？
  phrasings:
    - i or me
    - he or him
    - she or her
    - we or us
    - they or them
    - me
    - him
    - them
    - us
    - subject pronouns
    - object pronouns
    - 主格
    - 受格
    - 主格同賓格
  answer:
    en: |-
      **Subject** pronouns do the action: **I, he, she, we, they**.
      **Object** pronouns come after a verb or a preposition: **me, him, her, us, them**.
    zh: |-
      **主格**做主語，放在動詞前面：**I、he、she、we、they**。
      **賓格**（受格）做賓語，放在動詞或介詞後面：**me、him、her、us、them**。
  examples:
    - '**He** helps **me**.'
    - '**I** help **him**.'
  related: [and-i, possessive-pronouns, subject-object]

- id: he-she-it
  question:
    en: He, she or it?
    zh: he、she 和 it 有甚麼分別？
  phrasings:
    - he or she
    - he or it
    - his or her
    - it or they
    - he 同 she 點分
  answer:
    en: Use **he** (and his) for a boy or man, **she** (and her) for a girl or woman, and **it** for
      a thing or an animal. Use **they** for more than one.
    zh: 男性用 **he**（他的是 his），女性用 **she**（她的是 her），東西或動物用 **it**。多於一個就用 **they**。
  examples:
    - '**He** is my dad.'
    - '**She** is my mum.'
    - '**It** is my kite.'
  related: [subject-pronouns, pronouns, third-person]

- id: and-i
  question:
    en: "'My friend and I' or 'my friend and me'?"
    zh: my friend and I 還是 my friend and me？
  phrasings:
    - and i or and me
    - me and my friend
    - you and i or you and me
    - and i 定 and me
  answer:
    en: Take the other person away and listen! If you would say **I**, use "and I". If you would say
      **me**, use "and me". It is polite to put the other person first.
    zh: 把另一個人拿走再讀一次！應該用 **I** 的地方就說 and I，應該用 **me** 的地方就說 and me。先說別人比較有禮貌。
  examples:
    - Ben and **I** went out.
    - Mum called Ben and **me**.
  related: [subject-pronouns, and-subject, pronouns]

- id: possessive-pronouns
  question:
    en: My or mine?
    zh: my 和 mine 有甚麼分別？
  phrasings:
    - your or yours
    - her or hers
    - our or ours
    - their or theirs
    - mine
    - yours
    - his
    - my
    - possessive pronouns
    - possessive adjectives
    - possessive
    - him or his
    - i me my mine
    - me or my
    - 所有格
    - 物主代詞
  answer:
    en: '**My, your, his, her, our** and **their** go **before a noun**. **Mine, yours, his, hers,
      ours** and **theirs** stand **alone**.'
    zh: '**my、your、his、her、our、their** 後面要**有名詞**。**mine、yours、his、hers、ours、theirs** 後面**不加名詞**。'
  examples:
    - This is **my** pen.
    - This pen is **mine**.
  related: [possessive-s, subject-pronouns, its-its]

- id: reflexive-pronouns
  question:
    en: When do I use 'myself'?
    zh: 甚麼時候用 myself？
  phrasings:
    - myself
    - yourself
    - himself
    - herself
    - themselves
    - ourselves
    - reflexive pronouns
    - by myself
    - me or myself
    - 反身代名詞
  answer:
    en: Use **myself, yourself, himself, herself, itself, ourselves, yourselves** or **themselves**
      when the subject and the object are the same. "By myself" means alone.
    zh: 主語和賓語是同一個人時，用**反身代名詞**：myself、yourself、himself、herself、itself、ourselves、yourselves、themselves。by
      myself 是「獨自」。
  examples:
    - I can see **myself** in the mirror.
  related: [subject-pronouns, possessive-pronouns, pronouns]

- id: this-that
  question:
    en: This, that, these or those?
    zh: this、that、these、those 有甚麼分別？
  phrasings:
    - this or that
    - these or those
    - this or these
    - that or those
    - these
    - those
    - demonstratives
    - 指示代名詞
  answer:
    en: |-
      **Near** you: **this** (one) and **these** (more than one).
      **Far** from you: **that** (one) and **those** (more than one).
    zh: |-
      **近**的：**this**（單數）、**these**（複數）。
      **遠**的：**that**（單數）、**those**（複數）。
  examples:
    - '**This** is my book.'
    - '**Those** are your shoes.'
  related: [am-is-are, one-ones, pronouns]

- id: one-ones
  question:
    en: One or ones?
    zh: one 和 ones 有甚麼分別？
  phrasings:
    - ones
    - one 同 ones 點分
  answer:
    en: Use **one** instead of repeating a singular noun, and **ones** instead of a plural noun.
    zh: 不想重複名詞時，單數用 **one** 代替，複數用 **ones** 代替。
  examples:
    - I like the red **one**.
    - I like the blue **ones**.
  related: [this-that, another-other, pronouns]

- id: its-its
  question:
    en: Its or it's?
    zh: its 和 it's 有甚麼分別？
  phrasings:
    - its
    - it's
    - its 同 it's 點分
    - apostrophe its
  answer:
    en: "**It's** is short for **it is** or **it has**. **Its** means \"belonging to it\". If \"it\
      \ is\" fits, you need the apostrophe."
    zh: "**it's** 是 **it is** 或 **it has** 的縮寫。**its** 是「牠的、它的」。換成 it is 讀得通，就要有撇號。"
  examples:
    - "**It's** a dog."
    - The dog wags **its** tail.
  related: [your-youre, their-there, apostrophe-s-verb]

- id: your-youre
  question:
    en: Your or you're?
    zh: your 和 you're 有甚麼分別？
  phrasings:
    - your
    - you're
    - you or your
    - your 同 you're 點分
  answer:
    en: "**You're** is short for **you are**. **Your** means \"belonging to you\" and goes before\
      \ a noun."
    zh: "**you're** 是 **you are** 的縮寫。**your** 是「你的」，後面要有名詞。"
  examples:
    - "**You're** my friend."
    - Is this **your** hat?
  related: [its-its, their-there, possessive-pronouns]

- id: their-there
  question:
    en: There, their or they're?
    zh: there、their 和 they're 有甚麼分別？
  phrasings:
    - there or their
    - their or they're
    - their
    - they're
    - there 同 their 點分
  answer:
    en: "**There** is a place, or starts \"there is\". **Their** means \"belonging to them\". **They're**\
      \ is short for **they are**."
    zh: "**there** 是「那裏」，也用於 there is。**their** 是「他們的」。**they're** 是 **they are** 的縮寫。"
  examples:
    - "**They're** over **there** with **their** dog."
  related: [its-its, your-youre, there-is-are]

- id: pronoun-forms
  question:
    en: How do 'I', 'me' and 'my' differ?
    zh: I、me、my 有甚麼分別？
  phrasings: [he him his, she her hers, they them their, we us our]
  answer:
    en: |-
      Doing the action: **I, he, she, we, they**
      After a verb: **me, him, her, us, them**
      Owner, before a noun: **my, his, her, our, their**
      Owner, on its own: **mine, his, hers, ours, theirs**
    zh: |-
      做主語：**I、he、she、we、they**
      在動詞後面：**me、him、her、us、them**
      「……的」，後面有名詞：**my、his、her、our、their**
      「……的」，後面沒有名詞：**mine、his、hers、ours、theirs**
  examples:
    - '**I** like **my** kite. Give it to **me**. It is **mine**.'
  related: [subject-pronouns, possessive-pronouns]
