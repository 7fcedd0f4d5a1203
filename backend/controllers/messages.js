import { getOwnerScope } from "../middleware/access.js";
import { countUnreadMessages, listConversations } from "../models/conversations.js";
import { listMessages } from "../models/messages.js";
import { markThreadRead, sendMessage } from "../services/messages.js";
import { sendCreated, sendData, sendPage } from "./envelope.js";

const getInboxScope = (user) => ({ reader: user, ownerId: getOwnerScope(user) });

// @route   GET /api/conversations
// @access  Signed in
export const getConversations = async (req, res) => {
    const scope = getInboxScope(req.user);
    sendPage(res, await listConversations(req.app.locals.db, scope, req.validQuery));
};

// @route   GET /api/conversations/unread
// @access  Signed in
export const getUnreadTotal = async (req, res) => {
    const scope = getInboxScope(req.user);
    sendData(res, { unread_count: await countUnreadMessages(req.app.locals.db, scope) });
};

// @route   GET /api/campaigns/:id/conversation
// @access  Owner or staff
export const getConversation = (req, res) => {
    sendData(res, req.conversation);
};

// @route   GET /api/campaigns/:id/messages
// @access  Owner or staff
export const getMessages = async (req, res) => {
    sendPage(res, await listMessages(req.app.locals.db, req.campaign.id, req.validQuery));
};

// @route   POST /api/campaigns/:id/messages
// @access  Owner or staff
export const createMessage = async (req, res) => {
    const message = await sendMessage(req.app.locals, req.conversation, {
        sender: req.user,
        body: req.body.body,
        idempotencyKey: req.get("Idempotency-Key"),
    });
    sendCreated(res, message);
};

// @route   POST /api/campaigns/:id/messages/read
// @access  Owner or staff
export const markRead = async (req, res) => {
    const unreadCount = await markThreadRead(req.app.locals, {
        campaignId: req.campaign.id,
        readerRole: req.user.role,
        messageId: req.body.message_id,
    });
    sendData(res, { unread_count: unreadCount });
};
