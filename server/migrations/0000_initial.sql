CREATE TABLE "events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"type" text NOT NULL,
	"seller_id" uuid NOT NULL,
	"listing_id" uuid,
	"requirement_id" uuid,
	"thread_id" uuid,
	"actor_id" uuid NOT NULL,
	"actor_country" text,
	"actor_company_type" text,
	"at" timestamp (3) with time zone NOT NULL,
	"day" date GENERATED ALWAYS AS (("at" at time zone 'UTC')::date) STORED NOT NULL,
	CONSTRAINT "events_type" CHECK ("events"."type" in ('view', 'save', 'message', 'match'))
);
--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"purpose" text NOT NULL,
	"channel" text NOT NULL,
	"recipient" text,
	"code_hash" text,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_time_codes_purpose" CHECK ("one_time_codes"."purpose" in ('sign_in', 'reset', 'confirm_email', 'confirm_phone')),
	CONSTRAINT "one_time_codes_channel" CHECK ("one_time_codes"."channel" in ('email', 'sms'))
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" text PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"plan" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "purchases_plan" CHECK ("purchases"."plan" in ('buyer', 'pro'))
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "blocks_not_self" CHECK (blocker_id <> blocked_id)
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"sender_id" uuid,
	"client_id" text NOT NULL,
	"text" text NOT NULL,
	"photo_url" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"buyer_id" uuid,
	"seller_id" uuid,
	"listing_id" uuid,
	"requirement_id" uuid,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"buyer_read_seq" integer DEFAULT 0 NOT NULL,
	"seller_read_seq" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "threads_two_members" CHECK (buyer_id <> seller_id)
);
--> statement-breakpoint
CREATE TABLE "requirements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"buyer_id" uuid NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"species" text NOT NULL,
	"varieties" text[] DEFAULT '{}' NOT NULL,
	"shapes" text[] DEFAULT '{}' NOT NULL,
	"carat_min" numeric(6, 2) NOT NULL,
	"carat_max" numeric(6, 2) NOT NULL,
	"colours" text[] DEFAULT '{}' NOT NULL,
	"clarities" text[] DEFAULT '{}' NOT NULL,
	"treatments" text[] DEFAULT '{}' NOT NULL,
	"origins" text[] DEFAULT '{}' NOT NULL,
	"cert_labs" text[] DEFAULT '{}' NOT NULL,
	"markets" text[] DEFAULT '{}' NOT NULL,
	"lab_grown" boolean DEFAULT false NOT NULL,
	"quantity" integer DEFAULT 1 NOT NULL,
	"budget_min" numeric(15, 3),
	"budget_max" numeric(15, 3),
	"currency" text NOT NULL,
	"deadline" date NOT NULL,
	"time_zone" text NOT NULL,
	"closes_at" timestamp (3) with time zone NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "requirements_status" CHECK ("requirements"."status" in ('open', 'fulfilled', 'closed', 'expired')),
	CONSTRAINT "requirements_carat_order" CHECK (carat_min <= carat_max),
	CONSTRAINT "requirements_budget_order" CHECK (budget_min <= budget_max),
	CONSTRAINT "requirements_quantity" CHECK (quantity >= 1)
);
--> statement-breakpoint
CREATE TABLE "import_choices" (
	"seller_id" uuid PRIMARY KEY NOT NULL,
	"words" json NOT NULL,
	"layouts" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seller_id" uuid NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"paused_reason" text,
	"species" text,
	"variety" text,
	"shape" text,
	"carat" numeric(6, 2),
	"pieces" integer DEFAULT 1 NOT NULL,
	"length_mm" numeric(5, 2),
	"width_mm" numeric(5, 2),
	"depth_mm" numeric(5, 2),
	"long_side_mm" numeric(5, 2) GENERATED ALWAYS AS (greatest(length_mm, width_mm)) STORED,
	"short_side_mm" numeric(5, 2) GENERATED ALWAYS AS (length_mm + width_mm - greatest(length_mm, width_mm)) STORED,
	"colour" text,
	"clarity" text,
	"treatment" text DEFAULT 'unknown' NOT NULL,
	"treatment_note" text,
	"origin" text,
	"locality" text,
	"named_locality" text GENERATED ALWAYS AS (case when locality ~* 'kashmir|cachemire|克什米尔|แคชเมียร์' then 'kashmir' when locality ~* 'africa|afrique|非洲|แอฟริกา' then 'africa' end) STORED,
	"lab_grown" boolean DEFAULT false NOT NULL,
	"cert_lab" text,
	"cert_number" text,
	"cert_image_url" text,
	"price" numeric(15, 3),
	"currency" text NOT NULL,
	"price_on_request" boolean DEFAULT false NOT NULL,
	"asking_price" numeric(15, 3) GENERATED ALWAYS AS (case when not price_on_request then price end) STORED,
	"asking_per_carat" numeric(17, 3) GENERATED ALWAYS AS (case when not price_on_request then round(price / nullif(carat, 0), case when currency in ('BIF', 'CLP', 'DJF', 'GNF', 'ISK', 'JPY', 'KMF', 'KRW', 'PYG', 'RWF', 'UGX', 'VND', 'VUV', 'XAF', 'XOF', 'XPF') then 0 when currency in ('BHD', 'IQD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND') then 3 else 2 end) end) STORED,
	"market" text,
	"stock_number" text,
	"keywords" "tsvector" GENERATED ALWAYS AS (array_to_tsvector(array_remove(string_to_array(translate(coalesce(lower(case when octet_length(locality) = length(locality) then locality else regexp_replace(normalize(locality, nfkd), '[\u0300-\u036f]', '', 'g') end), ''), '-/_.,#()''’', '          ') || ' ' || translate(coalesce(lower(case when octet_length(locality) = length(locality) then locality else regexp_replace(normalize(locality, nfkd), '[\u0300-\u036f]', '', 'g') end), ''), '-/_.,#()''’ ', '') || ' ' || translate(coalesce(lower(case when octet_length(stock_number) = length(stock_number) then stock_number else regexp_replace(normalize(stock_number, nfkd), '[\u0300-\u036f]', '', 'g') end), ''), '-/_.,#()''’', '          ') || ' ' || translate(coalesce(lower(case when octet_length(stock_number) = length(stock_number) then stock_number else regexp_replace(normalize(stock_number, nfkd), '[\u0300-\u036f]', '', 'g') end), ''), '-/_.,#()''’ ', '') || ' ' || translate(coalesce(lower(case when octet_length(cert_number) = length(cert_number) then cert_number else regexp_replace(normalize(cert_number, nfkd), '[\u0300-\u036f]', '', 'g') end), ''), '-/_.,#()''’', '          ') || ' ' || translate(coalesce(lower(case when octet_length(cert_number) = length(cert_number) then cert_number else regexp_replace(normalize(cert_number, nfkd), '[\u0300-\u036f]', '', 'g') end), ''), '-/_.,#()''’ ', '') || ' ' || ltrim(lower(translate(coalesce(stock_number, ''), '-/_.,#()''’ ', '')), 'abcdefghijklmnopqrstuvwxyz') || ' ' || ltrim(lower(translate(coalesce(cert_number, ''), '-/_.,#()''’ ', '')), 'abcdefghijklmnopqrstuvwxyz') || ' ' || translate(coalesce(cert_lab || lower(cert_number), ''), '-/_.,#()''’ ', ''), ' '), ''))) STORED,
	"traits" "bytea" GENERATED ALWAYS AS (set_byte(set_byte(set_byte(set_byte(set_byte(set_byte(set_byte(set_byte(set_byte(set_byte(set_byte(set_byte('\x000000000000000000000000'::bytea, 0, coalesce(array_position('{sapphire,ruby,emerald,diamond,spinel,tourmaline,garnet,tanzanite,aquamarine,morganite,beryl,alexandrite,chrysoberyl,topaz,amethyst,citrine,quartz,opal,peridot,zircon,kunzite,moonstone,sunstone,labradorite,iolite,apatite,sphene,kyanite,diaspore,diopside,fluorite,chalcedony,jadeite,nephrite,turquoise,lapis_lazuli,pearl,coral,other}'::text[], species), 0)), 1, coalesce(array_position('{royal_blue,cornflower,padparadscha,teal,parti,star,pigeon_blood,muzo_green,trapiche,cobalt,jedi,lavender,paraiba,rubellite,indicolite,chrome,lagoon,bi_colour,watermelon,tsavorite,demantoid,spessartine,rhodolite,malaya,hessonite,almandine,pyrope,santa_maria,heliodor,goshenite,cats_eye,imperial,london_blue,swiss_blue,sky_blue,ametrine,smoky,rose,prasiolite,black,boulder,crystal,fire}'::text[], variety), 0)), 2, coalesce(array_position('{oval,cushion,emerald,pear,round,asscher,princess,radiant,marquise,heart,trillion,baguette,square,cabochon,sugarloaf,briolette,rough,other}'::text[], shape), 0)), 3, coalesce(array_position('{blue,red,pink,green,yellow,orange,violet,purple,brown,grey,black,white,colourless,multi,colour_change,d,e,f,g,h,i,j,k,l,m,n,o,p,q,r,s,t,u,v,w,x,y,z}'::text[], colour), 0)), 4, coalesce(array_position('{loupe_clean,eye_clean,slightly_included,included,vvs,vs,si,i,translucent,opaque,fl,if,vvs1,vvs2,vs1,vs2,si1,si2,si3,i1,i2,i3,not_graded}'::text[], clarity), 0)), 5, coalesce(array_position('{none,heat,oil,other,unknown}'::text[], treatment), 0)), 6, coalesce(array_position('{AF,AL,DZ,AS,AD,AO,AI,AQ,AG,AR,AM,AW,AU,AT,AZ,BS,BH,BD,BB,BY,BE,BZ,BJ,BM,BT,BO,BA,BW,BV,BR,IO,BN,BG,BF,BI,KH,CM,CA,CV,KY,CF,TD,CL,CN,CX,CC,CO,KM,CG,CD,CK,CR,CI,HR,CU,CY,CZ,DK,DJ,DM,DO,EC,EG,SV,GQ,ER,EE,ET,FK,FO,FJ,FI,FR,GF,PF,TF,GA,GM,GE,DE,GH,GI,GR,GL,GD,GP,GU,GT,GN,GW,GY,HT,HM,VA,HN,HK,HU,IS,IN,ID,IR,IQ,IE,IL,IT,JM,JP,JO,KZ,KE,KI,KP,KR,KW,KG,LA,LV,LB,LS,LR,LY,LI,LT,LU,MO,MG,MW,MY,MV,ML,MT,MH,MQ,MR,MU,YT,MX,FM,MD,MC,MN,MS,MA,MZ,MM,NA,NR,NP,NL,NC,NZ,NI,NE,NG,NU,NF,MK,MP,NO,OM,PK,PW,PS,PA,PG,PY,PE,PH,PN,PL,PT,PR,QA,RE,RO,RU,RW,SH,KN,LC,PM,VC,WS,SM,ST,SA,SN,SC,SL,SG,SK,SI,SB,SO,ZA,GS,ES,LK,SD,SR,SJ,SZ,SE,CH,SY,TW,TJ,TZ,TH,TL,TG,TK,TO,TT,TN,TR,TM,TC,TV,UG,UA,AE,GB,US,UM,UY,UZ,VU,VE,VN,VG,VI,WF,EH,YE,ZM,ZW,AX,BQ,CW,GG,IM,JE,ME,BL,MF,RS,SX,SS,XK}'::text[], origin), 0)), 7, coalesce(array_position('{kashmir,africa}'::text[], case when locality ~* 'kashmir|cachemire|克什米尔|แคชเมียร์' then 'kashmir' when locality ~* 'africa|afrique|非洲|แอฟริกา' then 'africa' end), 0)), 8, coalesce(array_position('{gia,igi,grs,ssef,gubelin,agl,lotus,aigs,git,hrd,guild,gic,ngja,ica_gemlab,bellerophon,c_dunaigre,dsef,other}'::text[], cert_lab), 0)), 9, coalesce(array_position('{AF,AL,DZ,AS,AD,AO,AI,AQ,AG,AR,AM,AW,AU,AT,AZ,BS,BH,BD,BB,BY,BE,BZ,BJ,BM,BT,BO,BA,BW,BV,BR,IO,BN,BG,BF,BI,KH,CM,CA,CV,KY,CF,TD,CL,CN,CX,CC,CO,KM,CG,CD,CK,CR,CI,HR,CU,CY,CZ,DK,DJ,DM,DO,EC,EG,SV,GQ,ER,EE,ET,FK,FO,FJ,FI,FR,GF,PF,TF,GA,GM,GE,DE,GH,GI,GR,GL,GD,GP,GU,GT,GN,GW,GY,HT,HM,VA,HN,HK,HU,IS,IN,ID,IR,IQ,IE,IL,IT,JM,JP,JO,KZ,KE,KI,KP,KR,KW,KG,LA,LV,LB,LS,LR,LY,LI,LT,LU,MO,MG,MW,MY,MV,ML,MT,MH,MQ,MR,MU,YT,MX,FM,MD,MC,MN,MS,MA,MZ,MM,NA,NR,NP,NL,NC,NZ,NI,NE,NG,NU,NF,MK,MP,NO,OM,PK,PW,PS,PA,PG,PY,PE,PH,PN,PL,PT,PR,QA,RE,RO,RU,RW,SH,KN,LC,PM,VC,WS,SM,ST,SA,SN,SC,SL,SG,SK,SI,SB,SO,ZA,GS,ES,LK,SD,SR,SJ,SZ,SE,CH,SY,TW,TJ,TZ,TH,TL,TG,TK,TO,TT,TN,TR,TM,TC,TV,UG,UA,AE,GB,US,UM,UY,UZ,VU,VE,VN,VG,VI,WF,EH,YE,ZM,ZW,AX,BQ,CW,GG,IM,JE,ME,BL,MF,RS,SX,SS,XK}'::text[], market), 0)), 10, coalesce(least(pieces, 3), 0)), 11, coalesce(width_bucket(carat, '{0,0.3,0.5,0.7,1,1.5,2,2.5,3,4,5,7,10,15,20}'::numeric[]), 0))) STORED,
	"photos" text[] DEFAULT '{}' NOT NULL,
	"published_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "listings_status" CHECK ("listings"."status" in ('draft', 'active', 'paused', 'sold')),
	CONSTRAINT "listings_treatment" CHECK ("listings"."treatment" in ('none', 'heat', 'oil', 'other', 'unknown')),
	CONSTRAINT "listings_paused_reason" CHECK ("listings"."paused_reason" in ('seller', 'lapse', 'moderation')),
	CONSTRAINT "listings_paused_has_reason" CHECK ((status = 'paused') = (paused_reason is not null)),
	CONSTRAINT "listings_not_negative" CHECK (carat >= 0 and pieces >= 0 and price >= 0),
	CONSTRAINT "listings_photo_limit" CHECK (cardinality(photos) <= 10),
	CONSTRAINT "listings_complete_once_published" CHECK (status = 'draft' or (num_nulls(species, shape, carat, colour, clarity, market, published_at) = 0 and carat > 0 and pieces >= 1 and cardinality(photos) >= 1 and (price_on_request or coalesce(price, 0) > 0) and (cert_number is null or cert_lab is not null)))
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"display_name" text NOT NULL,
	"company_name" text NOT NULL,
	"company_type" text NOT NULL,
	"country" text NOT NULL,
	"phone" text NOT NULL,
	"phone_confirmed" boolean DEFAULT false NOT NULL,
	"verification_status" text DEFAULT 'pending' NOT NULL,
	"rejection_reason" text,
	"seller_status" text DEFAULT 'none' NOT NULL,
	"is_reviewer" boolean DEFAULT false NOT NULL,
	"active_role" text DEFAULT 'buyer' NOT NULL,
	"specialties" text[] DEFAULT '{}' NOT NULL,
	"markets" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "profiles_company_type" CHECK ("profiles"."company_type" in ('manufacturer', 'dealer', 'trader', 'jewelry_house', 'designer', 'buyer')),
	CONSTRAINT "profiles_verification_status" CHECK ("profiles"."verification_status" in ('pending', 'approved', 'rejected')),
	CONSTRAINT "profiles_seller_status" CHECK ("profiles"."seller_status" in ('none', 'pending', 'approved', 'rejected')),
	CONSTRAINT "profiles_active_role" CHECK ("profiles"."active_role" in ('buyer', 'seller')),
	CONSTRAINT "profiles_country" CHECK ("profiles"."country" ~ '^[A-Z]{2}$')
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"profile_id" uuid PRIMARY KEY NOT NULL,
	"plan" text NOT NULL,
	"active" boolean NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "subscriptions_plan" CHECK ("subscriptions"."plan" in ('buyer', 'pro'))
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"email_confirmed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid,
	"accused_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"action" text,
	"decided_by" uuid,
	"decided_at" timestamp (3) with time zone,
	"held_listing_ids" uuid[] DEFAULT '{}' NOT NULL,
	"was_withdrawn" boolean DEFAULT false NOT NULL,
	"lifted_at" timestamp (3) with time zone,
	CONSTRAINT "reports_target_type" CHECK ("reports"."target_type" in ('user', 'listing', 'message')),
	CONSTRAINT "reports_action" CHECK ("reports"."action" in ('dismiss', 'pause_listing', 'revoke'))
);
--> statement-breakpoint
CREATE TABLE "notice_choices" (
	"profile_id" uuid PRIMARY KEY NOT NULL,
	"responses" boolean NOT NULL,
	"matches" boolean NOT NULL,
	"specialties" boolean NOT NULL,
	"outcomes" boolean NOT NULL,
	"pop_ups" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"sender_id" uuid,
	"subject" jsonb NOT NULL,
	"kind" text GENERATED ALWAYS AS (subject ->> 'kind') STORED,
	"requirement_id" uuid GENERATED ALWAYS AS ((subject ->> 'requirementId')::uuid) STORED,
	"read_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "opened_requirements" (
	"seller_id" uuid NOT NULL,
	"requirement_id" uuid NOT NULL,
	CONSTRAINT "opened_requirements_seller_id_requirement_id_pk" PRIMARY KEY("seller_id","requirement_id")
);
--> statement-breakpoint
CREATE TABLE "responses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"requirement_id" uuid NOT NULL,
	"seller_id" uuid NOT NULL,
	"listing_id" uuid,
	"offered_price" numeric(15, 3),
	"price" numeric(15, 3),
	"carat" numeric(6, 2),
	"currency" text NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"status" text DEFAULT 'sent' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "responses_status" CHECK ("responses"."status" in ('sent', 'accepted', 'declined', 'withdrawn')),
	CONSTRAINT "responses_price" CHECK (offered_price > 0)
);
--> statement-breakpoint
CREATE TABLE "verification_docs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"company_name" text NOT NULL,
	"country" text NOT NULL,
	"file_url" text,
	"reference" text,
	"earlier_reason" text,
	"language" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"reason" text,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"decided_by" uuid,
	"decided_at" timestamp (3) with time zone,
	CONSTRAINT "verification_docs_kind" CHECK ("verification_docs"."kind" in ('business', 'seller', 'change')),
	CONSTRAINT "verification_docs_status" CHECK ("verification_docs"."status" in ('pending', 'approved', 'rejected')),
	CONSTRAINT "verification_docs_file" CHECK (file_url is not null or kind = 'change'),
	CONSTRAINT "verification_docs_decided" CHECK ((status = 'pending') = (decided_at is null)),
	CONSTRAINT "verification_docs_not_by_self" CHECK (decided_by <> profile_id)
);
--> statement-breakpoint
CREATE TABLE "saved_listings" (
	"profile_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"saved_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "saved_listings_profile_id_listing_id_pk" PRIMARY KEY("profile_id","listing_id")
);
--> statement-breakpoint
CREATE TABLE "saved_searches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"name" text NOT NULL,
	"query" text NOT NULL,
	"sort" text NOT NULL,
	"opened_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"purpose" text NOT NULL,
	"reader_ids" uuid[] DEFAULT '{}' NOT NULL,
	"reported" boolean DEFAULT false NOT NULL,
	"unattached_since" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "uploads_purpose" CHECK ("uploads"."purpose" in ('listing', 'certificate', 'verification', 'message'))
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_seller_id_profiles_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_profiles_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_profiles_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_profiles_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_buyer_id_profiles_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_seller_id_profiles_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_requirement_id_requirements_id_fk" FOREIGN KEY ("requirement_id") REFERENCES "public"."requirements"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requirements" ADD CONSTRAINT "requirements_buyer_id_profiles_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_choices" ADD CONSTRAINT "import_choices_seller_id_profiles_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_seller_id_profiles_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_profiles_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_accused_id_profiles_id_fk" FOREIGN KEY ("accused_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_decided_by_profiles_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_choices" ADD CONSTRAINT "notice_choices_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_sender_id_profiles_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_requirement_id_requirements_id_fk" FOREIGN KEY ("requirement_id") REFERENCES "public"."requirements"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "opened_requirements" ADD CONSTRAINT "opened_requirements_seller_id_profiles_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "opened_requirements" ADD CONSTRAINT "opened_requirements_requirement_id_requirements_id_fk" FOREIGN KEY ("requirement_id") REFERENCES "public"."requirements"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "responses" ADD CONSTRAINT "responses_requirement_id_requirements_id_fk" FOREIGN KEY ("requirement_id") REFERENCES "public"."requirements"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "responses" ADD CONSTRAINT "responses_seller_id_profiles_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "responses" ADD CONSTRAINT "responses_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verification_docs" ADD CONSTRAINT "verification_docs_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verification_docs" ADD CONSTRAINT "verification_docs_decided_by_profiles_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_listings" ADD CONSTRAINT "saved_listings_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_listings" ADD CONSTRAINT "saved_listings_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_searches" ADD CONSTRAINT "saved_searches_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "events_one_view" ON "events" USING btree ("listing_id","actor_id","day") WHERE type = 'view';--> statement-breakpoint
CREATE UNIQUE INDEX "events_one_save" ON "events" USING btree ("listing_id","actor_id") WHERE type = 'save';--> statement-breakpoint
CREATE UNIQUE INDEX "events_one_thread" ON "events" USING btree ("thread_id") WHERE type = 'message';--> statement-breakpoint
CREATE UNIQUE INDEX "events_one_match" ON "events" USING btree ("requirement_id","listing_id") WHERE type = 'match';--> statement-breakpoint
CREATE INDEX "events_seller_day" ON "events" USING btree ("seller_id","type","day");--> statement-breakpoint
CREATE INDEX "events_seller_listing" ON "events" USING btree ("seller_id","type","day","listing_id");--> statement-breakpoint
CREATE INDEX "events_listing_day" ON "events" USING btree ("listing_id","day","type");--> statement-breakpoint
CREATE INDEX "events_viewers" ON "events" USING btree ("seller_id","day","actor_id","actor_country","actor_company_type") WHERE type = 'view';--> statement-breakpoint
CREATE UNIQUE INDEX "one_time_codes_live" ON "one_time_codes" USING btree ("email","purpose");--> statement-breakpoint
CREATE INDEX "purchases_profile" ON "purchases" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_seq" ON "messages" USING btree ("thread_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_client_id" ON "messages" USING btree ("sender_id","thread_id","client_id");--> statement-breakpoint
CREATE UNIQUE INDEX "threads_listing" ON "threads" USING btree ("listing_id","buyer_id");--> statement-breakpoint
CREATE UNIQUE INDEX "threads_requirement" ON "threads" USING btree ("requirement_id","seller_id");--> statement-breakpoint
CREATE INDEX "threads_buyer" ON "threads" USING btree ("buyer_id");--> statement-breakpoint
CREATE INDEX "threads_seller" ON "threads" USING btree ("seller_id");--> statement-breakpoint
CREATE INDEX "threads_buyer_unread" ON "threads" USING btree ("buyer_id") WHERE buyer_read_seq < last_seq;--> statement-breakpoint
CREATE INDEX "threads_seller_unread" ON "threads" USING btree ("seller_id") WHERE seller_read_seq < last_seq;--> statement-breakpoint
CREATE INDEX "requirements_buyer" ON "requirements" USING btree ("buyer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "requirements_open" ON "requirements" USING btree ("species","carat_min","carat_max") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "requirements_open_newest" ON "requirements" USING btree ("created_at","id") WHERE status = 'open';--> statement-breakpoint
CREATE UNIQUE INDEX "listings_stock_number" ON "listings" USING btree ("seller_id",lower("stock_number"));--> statement-breakpoint
CREATE INDEX "listings_seller" ON "listings" USING btree ("seller_id","status","updated_at","id");--> statement-breakpoint
CREATE INDEX "listings_seller_species" ON "listings" USING btree ("seller_id","species","carat") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "listings_keywords" ON "listings" USING gin ("keywords") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "listings_species" ON "listings" USING btree ("lab_grown","species") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "listings_traits_24cd67ea" ON "listings" USING btree ("lab_grown","species","carat","traits","currency","asking_price","asking_per_carat","long_side_mm","short_side_mm") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "listings_by_species_size" ON "listings" USING btree ("lab_grown","species","long_side_mm","short_side_mm","pieces","seller_id","published_at","market","colour","shape","clarity","treatment","currency","variety","origin","cert_lab","named_locality","carat","asking_price","asking_per_carat","depth_mm","id") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "listings_by_date" ON "listings" USING btree ("lab_grown","published_at","id","pieces","seller_id","species","market","colour","shape","clarity","treatment","currency","variety","origin","cert_lab","named_locality","carat","asking_price","asking_per_carat","long_side_mm","short_side_mm","depth_mm") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "listings_by_species_date" ON "listings" USING btree ("lab_grown","species","published_at","id","pieces","seller_id","market","colour","shape","clarity","treatment","currency","variety","origin","cert_lab","named_locality","carat","asking_price","asking_per_carat","long_side_mm","short_side_mm","depth_mm") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "listings_by_carat" ON "listings" USING btree ("lab_grown","carat","id","pieces","seller_id","published_at","species","market","colour","shape","clarity","treatment","currency","variety","origin","cert_lab","named_locality","asking_price","asking_per_carat","long_side_mm","short_side_mm","depth_mm") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "listings_by_species_carat" ON "listings" USING btree ("lab_grown","species","carat","id","pieces","seller_id","published_at","market","colour","shape","clarity","treatment","currency","variety","origin","cert_lab","named_locality","asking_price","asking_per_carat","long_side_mm","short_side_mm","depth_mm") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "listings_by_price" ON "listings" USING btree ("lab_grown","currency","asking_price","id","pieces","seller_id","published_at","species","market","colour","shape","clarity","treatment","variety","origin","cert_lab","named_locality","carat","asking_per_carat","long_side_mm","short_side_mm","depth_mm") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "listings_by_species_price" ON "listings" USING btree ("lab_grown","species","currency","asking_price","id","pieces","seller_id","published_at","market","colour","shape","clarity","treatment","variety","origin","cert_lab","named_locality","carat","asking_per_carat","long_side_mm","short_side_mm","depth_mm") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "listings_by_price_per_carat" ON "listings" USING btree ("lab_grown","currency","asking_per_carat","id","pieces","seller_id","published_at","species","market","colour","shape","clarity","treatment","variety","origin","cert_lab","named_locality","carat","asking_price","long_side_mm","short_side_mm","depth_mm") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "listings_by_species_price_per_carat" ON "listings" USING btree ("lab_grown","species","currency","asking_per_carat","id","pieces","seller_id","published_at","market","colour","shape","clarity","treatment","variety","origin","cert_lab","named_locality","carat","asking_price","long_side_mm","short_side_mm","depth_mm") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "profiles_company_name" ON "profiles" USING btree (lower("company_name"));--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_due" ON "subscriptions" USING btree ("expires_at") WHERE "subscriptions"."active";--> statement-breakpoint
CREATE UNIQUE INDEX "reports_one_open" ON "reports" USING btree ("reporter_id","target_id") WHERE action is null;--> statement-breakpoint
CREATE INDEX "reports_accused" ON "reports" USING btree ("accused_id");--> statement-breakpoint
CREATE UNIQUE INDEX "notices_once" ON "notices" USING btree ("requirement_id","profile_id","sender_id","kind");--> statement-breakpoint
CREATE INDEX "notices_profile" ON "notices" USING btree ("profile_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notices_unread" ON "notices" USING btree ("profile_id","sender_id") WHERE read_at is null;--> statement-breakpoint
CREATE INDEX "notices_sender" ON "notices" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "opened_requirements_requirement" ON "opened_requirements" USING btree ("requirement_id");--> statement-breakpoint
CREATE UNIQUE INDEX "responses_one_per_seller" ON "responses" USING btree ("requirement_id","seller_id");--> statement-breakpoint
CREATE INDEX "responses_seller" ON "responses" USING btree ("seller_id","updated_at");--> statement-breakpoint
CREATE INDEX "responses_listing" ON "responses" USING btree ("listing_id");--> statement-breakpoint
CREATE UNIQUE INDEX "verification_docs_one_waiting" ON "verification_docs" USING btree ("profile_id","kind") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "verification_docs_profile" ON "verification_docs" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "verification_docs_reviewer" ON "verification_docs" USING btree ("decided_by");--> statement-breakpoint
CREATE INDEX "verification_docs_queue" ON "verification_docs" USING btree ("submitted_at","id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "verification_docs_history" ON "verification_docs" USING btree ("decided_at","id");--> statement-breakpoint
CREATE INDEX "saved_listings_listing" ON "saved_listings" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "saved_searches_profile" ON "saved_searches" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "uploads_owner" ON "uploads" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "uploads_unattached" ON "uploads" USING btree ("unattached_since");