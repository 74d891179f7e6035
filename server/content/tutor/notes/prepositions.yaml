- id: prepositions
  question:
    en: What is a preposition?
    zh: 甚麼是介詞？
  phrasings:
    - preposition
    - 介系詞
    - 前置詞
  answer:
    en: 'A **preposition** is a small word that tells **where** or **when**: in, on, at, under,
      behind, before, after.'
    zh: '**介詞**（preposition）是表示**位置**或時間的詞，例如 in、on、at、under、behind、before、after。'
  examples:
    - The cat sleeps **under** the bed **at** night.
  related: [time-prepositions, place-prepositions, position-words]

- id: in-on-at
  question:
    en: In, on or at?
    zh: in、on、at 有甚麼分別？
  phrasings:
    - in or on
    - in or at
    - on or at
    - in
    - 'on'
    - at
    - in on at 點分
  answer:
    en: |-
      **At** is for a point: a clock time or a spot.
      **On** is for a day or date, or a surface.
      **In** is for a month or year, or inside a space.
    zh: |-
      **at** 用於一個點：幾點鐘，或某個地點。
      **on** 用於某一天、日期，或在表面上。
      **in** 用於月份、年份，或在裏面。
  examples:
    - "**at** six o'clock, **at** the door"
    - '**on** Monday, **on** the table'
    - '**in** May, **in** the box'
  related: [time-prepositions, place-prepositions, by-transport]

- id: time-prepositions
  question:
    en: In, on or at for time?
    zh: 說時間要用 in、on 還是 at？
  phrasings:
    - prepositions of time
    - in or on monday
    - in or at night
    - in or on morning
    - in or on month
    - in or on date
    - in or on birthday
    - in or on weekend
    - at or on o'clock
    - in or on summer
    - in or on year
    - preposition before monday
    - 時間介詞
    - 星期用 in 定 on
    - 月份用 in 定 on
    - 日期前面用 in on
    - in on at time
    - 時間用 in on at
    - at or on weekend
    - in or on july
    - in or at july
    - at or on monday
    - preposition before july
  answer:
    en: |-
      **At** + a clock time, noon or night.
      **On** + a day or a date.
      **In** + a month, season or year, and "in the morning".
    zh: |-
      **at** + 幾點鐘、noon、night。
      **on** + 星期幾或日期。
      **in** + 月份、季節、年份，還有 in the morning。
  examples:
    - "**at** seven o'clock"
    - '**on** Friday, **on** 1 June'
    - '**in** July, **in** 2025'
  related: [place-prepositions, telling-time, ordinals]

- id: place-prepositions
  question:
    en: In, on or at for places?
    zh: 說地點要用 in、on 還是 at？
  phrasings:
    - prepositions of place
    - in or at school
    - in or at home
    - at home
    - in or on the table
    - in or on the tree
    - 地方介詞
    - 地點用 in 定 at
    - in or on place
    - in on at place
    - in or at place
  answer:
    en: '**In** means inside a space, a city or a country. **On** means touching a surface. **At**
      is a point, or a place where you do something.'
    zh: '**in** 是在裏面，也用於城市和國家。**on** 是在表面上。**at** 是在某個地點。'
  examples:
    - '**in** my bag, **in** Hong Kong'
    - '**on** the wall'
    - '**at** home, **at** the bus stop'
  related: [position-words, time-prepositions, by-transport]

- id: position-words
  question:
    en: How do I say where something is?
    zh: 怎樣說出東西的位置？
  phrasings:
    - under
    - behind
    - in front of
    - next to
    - beside
    - near
    - above
    - below
    - opposite
    - over or above
    - under or below
    - on or above
    - 方位詞
  answer:
    en: '**Under** or **below**: lower. **Above** or **over**: higher. **Behind**: at the back. **In
      front of**: at the front. **Next to** or **beside**: at the side. **Near**: not far. **Opposite**:
      facing it.'
    zh: '**under / below** 在下面，**above / over** 在上方，**behind** 在後面，**in front of** 在前面，**next to /
      beside** 在旁邊，**near** 在附近，**opposite** 在對面。'
  examples:
    - The ball is **behind** the sofa.
  related: [place-prepositions, between-among, movement-words]

- id: between-among
  question:
    en: Between or among?
    zh: between 和 among 有甚麼分別？
  phrasings:
    - between
    - among
    - between 同 among 點分
  answer:
    en: Use **between** for **two** things, or things you name one by one. Use **among** for being
      in a **group**.
    zh: 在**兩**者之間用 **between**；在**一群**（三個或以上）之中用 **among**。
  examples:
    - I sit **between** Ben and Mia.
    - A duck is hiding **among** the flowers.
  related: [position-words, prepositions, place-prepositions]

- id: movement-words
  question:
    en: Into, across or through?
    zh: into、across 和 through 有甚麼分別？
  phrasings:
    - into
    - in or into
    - onto
    - across
    - through
    - along
    - across or through
    - prepositions of movement
  answer:
    en: '**Into** moves to the inside. **Onto** moves to the top. **Across** goes from one side to
      the other. **Through** goes in one end and out of the other. **Along** follows a line.'
    zh: '**into** 是進入裏面，**onto** 是到上面，**across** 是橫過，**through** 是穿過，**along** 是沿着。'
  examples:
    - The frog jumped **into** the pond.
    - The train went **through** the tunnel.
  related: [position-words, to-for, place-prepositions]

- id: by-transport
  question:
    en: "'By bus' or 'on the bus'?"
    zh: by bus 和 on the bus 有甚麼分別？
  phrasings:
    - by bus
    - on foot
    - by foot
    - by car
    - in or on the bus
    - in or on the car
    - get on or get in
    - 交通工具用 by
  answer:
    en: '**By + transport** tells how you travel, with no "the". Walking is **on foot**. You are **on**
      a bus or train, but **in** a car or taxi.'
    zh: '**by + 交通工具**表示怎樣去，不加 the。走路是 **on foot**。在巴士、火車上用 **on**，在私家車、的士裏用 **in**。'
  examples:
    - I go to school **by bus**.
    - I read **on the bus**.
  related: [in-on-at, place-prepositions, go-home]

- id: to-for
  question:
    en: To or for?
    zh: to 和 for 有甚麼分別？
  phrasings:
    - to 同 for 點分
    - give to or give for
    - difference between for and to
  answer:
    en: '**To** shows where something goes, or who gets it. **For** shows who it is meant to help.
      For a purpose, use **to + verb** or **for + noun**.'
    zh: '**to** 表示方向或交給誰；**for** 表示為了誰。說目的時，用 **to + 動詞**或 **for + 名詞**。'
  examples:
    - Give it **to** Mia.
    - I made a card **for** Mum.
  related: [movement-words, infinitives, to-too-two]

- id: go-home
  question:
    en: Why is there no 'to' in 'go home'?
    zh: 為甚麼 go home 不用加 to？
  phrasings:
    - go home
    - go to home
    - go there
    - go home or go to home
    - home 前面唔使 to
  answer:
    en: Here **home** already means "to my home", like **here** and **there**. So it needs no "to".
    zh: 這裏的 **home** 和 **here**、**there** 一樣是副詞，已經包含「到」的意思，所以不用加 to。
  examples:
    - I **go home** at four.
    - I **go to school** at eight.
  related: [by-transport, no-article, play-go-do]

- id: verb-prepositions
  question:
    en: Which prepositions go with 'listen', 'wait' and 'good'?
    zh: listen、wait 和 good 後面用哪個介詞？
  phrasings:
    - listen to
    - wait for
    - good at
    - good at or good in
    - look at
    - interested in
    - afraid of
    - arrive at or in
    - 固定搭配
  answer:
    en: 'Some words have a partner preposition. Learn them together: **listen to, look at, wait for,
      good at, interested in, afraid of, arrive at** (a building) or **in** (a city).'
    zh: 有些字有固定的介詞拍檔，要一起記：**listen to、look at、wait for、good at、interested in、afraid of、arrive at**（建築物）或
      **in**（城市）。
  examples:
    - I **listen to** music.
    - She is **good at** drawing.
  related: [prepositions, preposition-ing, phrasal-verbs]

- id: telling-time
  question:
    en: How do I tell the time in English?
    zh: 怎樣用英文說時間？
  phrasings:
    - half past
    - quarter to
    - quarter past
    - o'clock
    - telling the time
    - 幾點鐘英文點講
  answer:
    en: Use **o'clock** for the exact hour, **past** for minutes after it and **to** for minutes before
      the next one.
    zh: 整點用 **o'clock**；過了幾分鐘用 **past**；還差幾分鐘用 **to**。
  examples:
    - 3:00 three **o'clock**
    - 3:30 **half past** three
    - 3:45 a **quarter to** four
  related: [time-prepositions, ordinals, in-on-at]
