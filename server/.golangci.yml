version: '2'

run:
  build-tags: [heavy]

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - forbidigo
    - nilerr
    - nolintlint
    - rowserrcheck
    - sqlclosecheck
    - unconvert
    - usestdlibvars
  exclusions:
    presets: [std-error-handling]
  settings:
    forbidigo:
      analyze-types: true
      forbid:
        - pattern: ^gorm\.DB\.(Save|Or|AutoMigrate)$
          msg: Save upserts, Or escapes the organisation filter, and the schema comes from SQL migrations
    # Imports run one way. A package imports its own layer and earlier ones:
    #   1. pure: model, apperror, access, clock, config, timesheet, pin, usertext
    #   2. infrastructure: database, changefeed, ratelimit, photo, realtime, jobs, mail, metrics
    #   3. accounts: org, auth, apikey, webhook
    #   4. directory: employee, csvimport, enrollment, device, shift, privacy
    #   5. attendance: mark, correction, markrequest, review, report, payperiod, alert
    #   6. transport: httpapi, app, testutil
    # Each rule names one layer and the earlier packages that must not import it.
    depguard:
      rules:
        infrastructure:
          list-mode: lax
          files:
            - '**/internal/{model,apperror,access,clock,config,timesheet,pin,usertext}/*.go'
            - '!$test'
          deny:
            - {pkg: daymark/server/internal/database, desc: it is in a later layer}
            - {pkg: daymark/server/internal/changefeed, desc: it is in a later layer}
            - {pkg: daymark/server/internal/ratelimit, desc: it is in a later layer}
            - {pkg: daymark/server/internal/photo, desc: it is in a later layer}
            - {pkg: daymark/server/internal/realtime, desc: it is in a later layer}
            - {pkg: daymark/server/internal/jobs, desc: it is in a later layer}
            - {pkg: daymark/server/internal/mail, desc: it is in a later layer}
            - {pkg: daymark/server/internal/metrics, desc: it is in a later layer}
        accounts:
          list-mode: lax
          files:
            - '**/internal/{model,apperror,access,clock,config,timesheet,pin,usertext,database,changefeed,ratelimit,photo,realtime,jobs,mail,metrics}/*.go'
            - '!$test'
          deny:
            - {pkg: daymark/server/internal/org, desc: it is in a later layer}
            - {pkg: daymark/server/internal/auth, desc: it is in a later layer}
            - {pkg: daymark/server/internal/apikey, desc: it is in a later layer}
            - {pkg: daymark/server/internal/webhook, desc: it is in a later layer}
        directory:
          list-mode: lax
          files:
            - '**/internal/{model,apperror,access,clock,config,timesheet,pin,usertext,database,changefeed,ratelimit,photo,realtime,jobs,mail,metrics,org,auth,apikey,webhook}/*.go'
            - '!$test'
          deny:
            - {pkg: daymark/server/internal/employee, desc: it is in a later layer}
            - {pkg: daymark/server/internal/csvimport, desc: it is in a later layer}
            - {pkg: daymark/server/internal/enrollment, desc: it is in a later layer}
            - {pkg: daymark/server/internal/device, desc: it is in a later layer}
            - {pkg: daymark/server/internal/shift, desc: it is in a later layer}
            - {pkg: daymark/server/internal/privacy, desc: it is in a later layer}
        attendance:
          list-mode: lax
          files:
            - '**/internal/{model,apperror,access,clock,config,timesheet,pin,usertext,database,changefeed,ratelimit,photo,realtime,jobs,mail,metrics,org,auth,apikey,webhook,employee,csvimport,enrollment,device,shift,privacy}/*.go'
            - '!$test'
          deny:
            - {pkg: daymark/server/internal/mark, desc: it is in a later layer}
            - {pkg: daymark/server/internal/correction, desc: it is in a later layer}
            - {pkg: daymark/server/internal/markrequest, desc: it is in a later layer}
            - {pkg: daymark/server/internal/review, desc: it is in a later layer}
            - {pkg: daymark/server/internal/report, desc: it is in a later layer}
            - {pkg: daymark/server/internal/payperiod, desc: it is in a later layer}
            - {pkg: daymark/server/internal/alert, desc: it is in a later layer}
        transport:
          list-mode: lax
          files:
            - '**/internal/{model,apperror,access,clock,config,timesheet,pin,usertext,database,changefeed,ratelimit,photo,realtime,jobs,mail,metrics,org,auth,apikey,webhook,employee,csvimport,enrollment,device,shift,privacy,mark,correction,markrequest,review,report,payperiod,alert}/*.go'
            - '!$test'
          deny:
            - {pkg: daymark/server/internal/httpapi, desc: it is in a later layer}
            - {pkg: daymark/server/internal/app$, desc: it is in a later layer}
            - {pkg: daymark/server/internal/testutil, desc: it is in a later layer}

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [daymark/server]
