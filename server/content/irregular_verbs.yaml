- base: be
  past: [was, were]
  pastParticiple: [been]
  zh: 是

- base: beat
  past: [beat]
  pastParticiple: [beaten]
  zh: 打敗

- base: become
  past: [became]
  pastParticiple: [become]
  zh: 成為

- base: begin
  past: [began]
  pastParticiple: [begun]
  zh: 開始

- base: bend
  past: [bent]
  pastParticiple: [bent]
  zh: 彎曲

- base: bite
  past: [bit]
  pastParticiple: [bitten]
  zh: 咬

- base: bleed
  past: [bled]
  pastParticiple: [bled]
  zh: 流血

- base: blow
  past: [blew]
  pastParticiple: [blown]
  zh: 吹

- base: break
  past: [broke]
  pastParticiple: [broken]
  zh: 打破；弄斷

- base: bring
  past: [brought]
  pastParticiple: [brought]
  zh: 帶來

- base: build
  past: [built]
  pastParticiple: [built]
  zh: 建造

- base: burn
  past: [burnt, burned]
  pastParticiple: [burnt, burned]
  zh: 燃燒

- base: burst
  past: [burst]
  pastParticiple: [burst]
  zh: 爆開

- base: buy
  past: [bought]
  pastParticiple: [bought]
  zh: 買

- base: catch
  past: [caught]
  pastParticiple: [caught]
  zh: 接住；捉住

- base: choose
  past: [chose]
  pastParticiple: [chosen]
  zh: 選擇

- base: come
  past: [came]
  pastParticiple: [come]
  zh: 來

- base: cost
  past: [cost]
  pastParticiple: [cost]
  zh: 價錢是

- base: cut
  past: [cut]
  pastParticiple: [cut]
  zh: 切；剪

- base: dig
  past: [dug]
  pastParticiple: [dug]
  zh: 挖掘

- base: do
  past: [did]
  pastParticiple: [done]
  zh: 做

- base: draw
  past: [drew]
  pastParticiple: [drawn]
  zh: 畫

- base: dream
  past: [dreamt, dreamed]
  pastParticiple: [dreamt, dreamed]
  zh: 做夢

- base: drink
  past: [drank]
  pastParticiple: [drunk]
  zh: 喝

- base: drive
  past: [drove]
  pastParticiple: [driven]
  zh: 駕駛

- base: eat
  past: [ate]
  pastParticiple: [eaten]
  zh: 吃

- base: fall
  past: [fell]
  pastParticiple: [fallen]
  zh: 跌倒；落下

- base: feed
  past: [fed]
  pastParticiple: [fed]
  zh: 餵

- base: feel
  past: [felt]
  pastParticiple: [felt]
  zh: 感到

- base: fight
  past: [fought]
  pastParticiple: [fought]
  zh: 打架

- base: find
  past: [found]
  pastParticiple: [found]
  zh: 找到

- base: fly
  past: [flew]
  pastParticiple: [flown]
  zh: 飛

- base: forget
  past: [forgot]
  pastParticiple: [forgotten]
  zh: 忘記

- base: forgive
  past: [forgave]
  pastParticiple: [forgiven]
  zh: 原諒

- base: freeze
  past: [froze]
  pastParticiple: [frozen]
  zh: 結冰

- base: get
  past: [got]
  pastParticiple: [got, gotten]
  zh: 得到

- base: give
  past: [gave]
  pastParticiple: [given]
  zh: 給

- base: go
  past: [went]
  pastParticiple: [gone]
  zh: 去

- base: grow
  past: [grew]
  pastParticiple: [grown]
  zh: 生長；種植

- base: hang
  past: [hung]
  pastParticiple: [hung]
  zh: 掛

- base: have
  past: [had]
  pastParticiple: [had]
  zh: 有

- base: hear
  past: [heard]
  pastParticiple: [heard]
  zh: 聽見

- base: hide
  past: [hid]
  pastParticiple: [hidden]
  zh: 躲藏

- base: hit
  past: [hit]
  pastParticiple: [hit]
  zh: 打；撞

- base: hold
  past: [held]
  pastParticiple: [held]
  zh: 拿着

- base: hurt
  past: [hurt]
  pastParticiple: [hurt]
  zh: 弄傷；疼痛

- base: keep
  past: [kept]
  pastParticiple: [kept]
  zh: 保留；保持

- base: know
  past: [knew]
  pastParticiple: [known]
  zh: 知道；認識

- base: lay
  past: [laid]
  pastParticiple: [laid]
  zh: 放下；下蛋

- base: lead
  past: [led]
  pastParticiple: [led]
  zh: 帶領

- base: learn
  past: [learnt, learned]
  pastParticiple: [learnt, learned]
  zh: 學習

- base: leave
  past: [left]
  pastParticiple: [left]
  zh: 離開

- base: lend
  past: [lent]
  pastParticiple: [lent]
  zh: 借出

- base: let
  past: [let]
  pastParticiple: [let]
  zh: 讓

- base: lie
  past: [lay]
  pastParticiple: [lain]
  zh: 躺

- base: light
  past: [lit, lighted]
  pastParticiple: [lit, lighted]
  zh: 點燃

- base: lose
  past: [lost]
  pastParticiple: [lost]
  zh: 遺失；輸掉

- base: make
  past: [made]
  pastParticiple: [made]
  zh: 製作

- base: mean
  past: [meant]
  pastParticiple: [meant]
  zh: 意思是

- base: meet
  past: [met]
  pastParticiple: [met]
  zh: 遇見；見面

- base: pay
  past: [paid]
  pastParticiple: [paid]
  zh: 付款

- base: put
  past: [put]
  pastParticiple: [put]
  zh: 放

- base: read
  past: [read]
  pastParticiple: [read]
  zh: 閱讀

- base: ride
  past: [rode]
  pastParticiple: [ridden]
  zh: 騎；乘坐

- base: ring
  past: [rang]
  pastParticiple: [rung]
  zh: 響起

- base: rise
  past: [rose]
  pastParticiple: [risen]
  zh: 升起

- base: run
  past: [ran]
  pastParticiple: [run]
  zh: 跑

- base: say
  past: [said]
  pastParticiple: [said]
  zh: 說

- base: see
  past: [saw]
  pastParticiple: [seen]
  zh: 看見

- base: sell
  past: [sold]
  pastParticiple: [sold]
  zh: 賣

- base: send
  past: [sent]
  pastParticiple: [sent]
  zh: 寄出

- base: set
  past: [set]
  pastParticiple: [set]
  zh: 設定；擺放

- base: shake
  past: [shook]
  pastParticiple: [shaken]
  zh: 搖動

- base: shine
  past: [shone]
  pastParticiple: [shone]
  zh: 照耀

- base: shoot
  past: [shot]
  pastParticiple: [shot]
  zh: 射

- base: show
  past: [showed]
  pastParticiple: [shown]
  zh: 展示

- base: shut
  past: [shut]
  pastParticiple: [shut]
  zh: 關上

- base: sing
  past: [sang]
  pastParticiple: [sung]
  zh: 唱歌

- base: sink
  past: [sank]
  pastParticiple: [sunk]
  zh: 下沉

- base: sit
  past: [sat]
  pastParticiple: [sat]
  zh: 坐

- base: sleep
  past: [slept]
  pastParticiple: [slept]
  zh: 睡覺

- base: slide
  past: [slid]
  pastParticiple: [slid]
  zh: 滑動

- base: smell
  past: [smelt, smelled]
  pastParticiple: [smelt, smelled]
  zh: 聞；嗅

- base: speak
  past: [spoke]
  pastParticiple: [spoken]
  zh: 說話

- base: spell
  past: [spelt, spelled]
  pastParticiple: [spelt, spelled]
  zh: 拼寫

- base: spend
  past: [spent]
  pastParticiple: [spent]
  zh: 花費；度過

- base: spill
  past: [spilt, spilled]
  pastParticiple: [spilt, spilled]
  zh: 打翻；灑出

- base: stand
  past: [stood]
  pastParticiple: [stood]
  zh: 站立

- base: steal
  past: [stole]
  pastParticiple: [stolen]
  zh: 偷

- base: stick
  past: [stuck]
  pastParticiple: [stuck]
  zh: 黏貼

- base: sweep
  past: [swept]
  pastParticiple: [swept]
  zh: 掃；打掃

- base: swim
  past: [swam]
  pastParticiple: [swum]
  zh: 游泳

- base: swing
  past: [swung]
  pastParticiple: [swung]
  zh: 搖擺

- base: take
  past: [took]
  pastParticiple: [taken]
  zh: 拿；乘搭

- base: teach
  past: [taught]
  pastParticiple: [taught]
  zh: 教

- base: tear
  past: [tore]
  pastParticiple: [torn]
  zh: 撕開

- base: tell
  past: [told]
  pastParticiple: [told]
  zh: 告訴

- base: think
  past: [thought]
  pastParticiple: [thought]
  zh: 想

- base: throw
  past: [threw]
  pastParticiple: [thrown]
  zh: 投擲

- base: understand
  past: [understood]
  pastParticiple: [understood]
  zh: 明白

- base: wake
  past: [woke]
  pastParticiple: [woken]
  zh: 醒來

- base: wear
  past: [wore]
  pastParticiple: [worn]
  zh: 穿；戴

- base: win
  past: [won]
  pastParticiple: [won]
  zh: 贏

- base: write
  past: [wrote]
  pastParticiple: [written]
  zh: 寫
