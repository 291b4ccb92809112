import cors from 'cors';
import express from 'express';
import { HOST, PORTS, PROJECT_ID } from '../addresses';

express()
  .use(cors())
  .get('/project', (_, reply) => void reply.send(PROJECT_ID))
  .listen(PORTS.standIns, HOST);
