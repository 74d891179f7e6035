- id: say-tell
  question:
    en: Say or tell?
    zh: say 和 tell 有甚麼分別？
  phrasings:
    - said or told
    - say tell speak talk
    - say 同 tell 點分
  answer:
    en: You **say** something, but you **tell someone** something. We also tell a story, a joke or
      the truth. You **speak** a language and **talk** to a friend.
    zh: '**say** 後面是說的內容；**tell** 後面通常先說**告訴誰**。講故事是 tell a story，說某種語言用 **speak**，聊天用 **talk**。'
  examples:
    - She **said** hello.
    - She **told me** a story.
  related: [reported-speech, speak-talk, irregular-verbs]

- id: speak-talk
  question:
    en: Speak or talk?
    zh: speak 和 talk 有甚麼分別？
  phrasings:
    - speak or say
    - speak 同 talk 點分
  answer:
    en: They are very close. Use **speak** for languages. **Talk** is the everyday word for chatting.
    zh: 兩個意思很接近。說某種語言用 **speak**；日常聊天多用 **talk**。
  examples:
    - I **speak** Cantonese.
    - I **talk** to my friends.
  related: [say-tell, hear-listen, look-see-watch]

- id: look-see-watch
  question:
    en: Look, see or watch?
    zh: look、see 和 watch 有甚麼分別？
  phrasings:
    - see or watch
    - look or see
    - look or watch
    - read or watch
    - see 同 watch 點分
  answer:
    en: You **see** without trying. You **look at** something on purpose. You **watch** something
      that moves, and you **read** a book.
    zh: '**see** 是「看見」；**look at** 是特意去看；**watch** 是看會動的東西；看書就用 **read**。'
  examples:
    - I can **see** a bird.
    - '**Look at** it!'
    - We **watch** TV.
  related: [hear-listen, verb-prepositions, say-tell]

- id: hear-listen
  question:
    en: Hear or listen?
    zh: hear 和 listen 有甚麼分別？
  phrasings:
    - hear 同 listen 點分
    - heard or listened
  answer:
    en: You **hear** a sound without trying. You **listen to** something when you pay attention.
    zh: '**hear** 是「聽見」；**listen to** 是留心去聽。'
  examples:
    - I can **hear** the rain.
    - I **listen to** the teacher.
  related: [look-see-watch, verb-prepositions, speak-talk]

- id: make-do
  question:
    en: Make or do?
    zh: make 和 do 有甚麼分別？
  phrasings:
    - make homework or do homework
    - make 同 do 點分
  answer:
    en: Use **make** when you create something, and **do** for work and activities. We also say make
      a mistake and make the bed.
    zh: 做出一樣東西用 **make**；做工作或活動用 **do**。還要記住 make a mistake 和 make the bed。
  examples:
    - I **make** a cake.
    - I **do** my homework.
  related: [play-go-do, make-let, say-tell]

- id: borrow-lend
  question:
    en: Borrow or lend?
    zh: borrow 和 lend 有甚麼分別？
  phrasings:
    - borrow
    - lend
    - borrow 同 lend 點分
  answer:
    en: You **borrow** something **from** someone. You **lend** something **to** someone.
    zh: '**borrow** 是「借入」（borrow from）；**lend** 是「借出」（lend to）。'
  examples:
    - Can I **borrow** your ruler?
    - I can **lend** you my ruler.
  related: [bring-take, say-tell, irregular-verbs]

- id: bring-take
  question:
    en: Bring or take?
    zh: bring 和 take 有甚麼分別？
  phrasings:
    - bring 同 take 點分
    - difference between take and bring
  answer:
    en: '**Bring** moves something **here**, towards the speaker. **Take** moves it **there**, away
      from the speaker.'
    zh: '**bring** 是「帶來」，向着說話的人；**take** 是「帶去」，離開說話的人。'
  examples:
    - '**Bring** your book to me.'
    - '**Take** this note to the office.'
  related: [come-go, borrow-lend, irregular-verbs]

- id: come-go
  question:
    en: Come or go?
    zh: come 和 go 有甚麼分別？
  phrasings:
    - come 同 go 點分
    - came or went
  answer:
    en: '**Come** moves towards the speaker or the listener. **Go** moves to another place.'
    zh: '**come** 是向着說話或聽話的人「來」；**go** 是「去」別的地方。'
  examples:
    - '**Come** here, please.'
    - Let's **go** to the library.
  related: [bring-take, go-home, been-vs-gone]

- id: wear-put-on
  question:
    en: Wear or put on?
    zh: wear 和 put on 有甚麼分別？
  phrasings:
    - wear 同 put on 點分
    - put on
    - wear or dress
  answer:
    en: '**Put on** is the action of getting into clothes. **Wear** means they are already on you.'
    zh: '**put on** 是「穿上」的動作；**wear** 是已經「穿着」。'
  examples:
    - '**Put on** your coat.'
    - She is **wearing** a red coat.
  related: [phrasal-verbs, present-continuous, make-do]

- id: lie-lay
  question:
    en: Lie or lay?
    zh: lie 和 lay 有甚麼分別？
  phrasings:
    - lie lay lain laid
    - lied or lay
    - lie 同 lay 點分
  answer:
    en: |-
      **Lie** (rest flat): lie, lay, lain.
      **Lie** (say something untrue): lie, lied, lied.
      **Lay** (put down, or make eggs): lay, laid, laid.
    zh: |-
      **lie**（躺）：lie、lay、lain。
      **lie**（說謊）：lie、lied、lied。
      **lay**（放下、生蛋）：lay、laid、laid。
  examples:
    - The cat **lay** on the mat.
    - The hen **laid** an egg.
  related: [irregular-verbs, ie-ying, past-participle]

- id: spend-take-cost
  question:
    en: Spend, take or cost?
    zh: spend、take 和 cost 有甚麼分別？
  phrasings:
    - spend or take
    - spend or cost
    - spend or pay
    - cost or pay
    - spend 同 take 點分
  answer:
    en: A **person** spends time or money, and pays for things. A **thing** costs money. A **job or
      trip** takes time.
    zh: '**人**花時間或金錢用 **spend**，付錢用 **pay**；**東西**值多少錢用 **cost**；**事情**需要多少時間用 **take**。'
  examples:
    - I **spent** ten dollars.
    - The pen **costs** ten dollars.
    - The trip **takes** an hour.
  related: [make-do, borrow-lend, irregular-verbs]

- id: to-too-two
  question:
    en: To, too or two?
    zh: to、too 和 two 有甚麼分別？
  phrasings:
    - to or too
    - too or two
    - to 同 too 點分
  answer:
    en: '**To** shows direction or comes before a verb. **Too** means "also" or "more than enough".
      **Two** is the number 2.'
    zh: '**to** 表示方向，或放在動詞前面。**too** 是「也」或「太」。**two** 是數字 2。'
  examples:
    - I want **to** buy **two** buns **too**.
  related: [too-either, their-there, than-then]

- id: than-then
  question:
    en: Than or then?
    zh: than 和 then 有甚麼分別？
  phrasings:
    - then
    - than 同 then 點分
  answer:
    en: '**Than** compares things. **Then** means "next" or "at that time".'
    zh: '**than** 用來比較，是「比」；**then** 是「然後」或「那時」。'
  examples:
    - I am older **than** you.
    - We ate, and **then** we played.
  related: [comparatives, sequence-words, to-too-two]

- id: were-where
  question:
    en: Were, we're or where?
    zh: were、we're 和 where 有甚麼分別？
  phrasings:
    - were or where
    - were or we're
    - were 同 where 點分
  answer:
    en: "**Were** is the past of \"are\". **We're** is short for \"we are\". **Where** asks about\
      \ a place."
    zh: "**were** 是 are 的過去式；**we're** 是 we are 的縮寫；**where** 是「哪裏」。"
  examples:
    - '**Where were** you?'
    - "**We're** here!"
  related: [was-were, their-there, question-words]

- id: fun-funny
  question:
    en: Fun or funny?
    zh: fun 和 funny 有甚麼分別？
  phrasings:
    - fun 同 funny 點分
    - difference between funny and fun
  answer:
    en: Something **fun** is enjoyable. Something **funny** makes you laugh.
    zh: '**fun** 是「好玩」；**funny** 是「好笑」。'
  examples:
    - The picnic was **fun**.
    - The joke was **funny**.
  related: [adjectives, ed-ing-adjectives, good-well]

- id: maybe
  question:
    en: "'Maybe' or 'may be'?"
    zh: maybe 和 may be 有甚麼分別？
  phrasings:
    - maybe
    - maybe 同 may be 點分
  answer:
    en: '**Maybe** (one word) means "perhaps". **May be** (two words) is a verb and comes after the
      subject.'
    zh: '**maybe**（一個字）是「也許」，常放在句首。**may be**（兩個字）是動詞，放在主語後面。'
  examples:
    - '**Maybe** he is at home.'
    - He **may be** at home.
  related: [may-might, everyday, adverbs]
