import { adviceEndpoints } from '@roamwell/contracts/advice';
import { articleEndpoints } from '@roamwell/contracts/articles';
import type { FastifyInstance } from 'fastify';

import type { ServiceContext } from '../core/context';
import { askAssistant, listMessages } from '../services/advice/advice';
import { getArticle, listArticles } from '../services/advice/articles';
import { createPlan, deletePlan, listPlans, renamePlan } from '../services/advice/plans';
import { registerEndpoint } from './registerEndpoint';

export function registerAdviceRoutes(app: FastifyInstance, context: ServiceContext): void {
  registerEndpoint(app, adviceEndpoints.askAssistant, ({ actor, body }) =>
    askAssistant(context, actor, body),
  );
  registerEndpoint(app, adviceEndpoints.listMessages, ({ actor, query }) =>
    listMessages(context, actor, query),
  );
  registerEndpoint(app, adviceEndpoints.listPlans, ({ actor, query }) =>
    listPlans(context, actor, query),
  );
  registerEndpoint(app, adviceEndpoints.createPlan, ({ actor, body }) =>
    createPlan(context, actor, body),
  );
  registerEndpoint(app, adviceEndpoints.renamePlan, ({ actor, params, body }) =>
    renamePlan(context, actor, params.id, body.title),
  );
  registerEndpoint(app, adviceEndpoints.deletePlan, ({ actor, params }) =>
    deletePlan(context, actor, params.id),
  );
  registerEndpoint(app, articleEndpoints.listArticles, listArticles);
  registerEndpoint(app, articleEndpoints.getArticle, ({ params }) => getArticle(params.id));
}
